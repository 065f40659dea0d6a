import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { lyricColors, stagePalette } from '@/constants/colors';
import { lyricFaces } from '@/constants/lyricFaces';
import { labelTracking } from '@/lib/reading/proportions';
import type { Row } from '@/lib/reading/rows';
import { faceOf } from '@/lib/reading/textWidth';
import type { Marks } from '@/lib/reading/words';

import { RowText } from './RowText';

function styleOf(marks: Marks): TextStyle {
  return {
    ...lyricFaces[faceOf(marks)],
    ...(marks.underline && { textDecorationLine: 'underline' }),
    ...(marks.color && { color: lyricColors[marks.color].stage }),
  };
}

function LyricRow({ row }: { row: Row }): ReactNode {
  const { fontSize, chordSize, chordHeight, textHeight } = row;
  const { kind, rightToLeft, tall } = row.line;
  const edge = rightToLeft ? 'right' : 'left';
  return (
    <View
      style={[
        styles.row,
        rightToLeft && styles.fromRight,
        { height: chordHeight + textHeight, paddingTop: chordHeight },
      ]}
    >
      <RowText
        rightToLeft={rightToLeft}
        style={[
          styles[kind],
          // A set line height would make a phone clip tall letters. This lets them overhang the row.
          { fontSize, marginVertical: -fontSize },
          kind === 'label' && !tall && { letterSpacing: fontSize * labelTracking },
        ]}
      >
        {row.runs.map(({ text, marks }, index) => (
          <Text key={index} style={styleOf(marks)}>
            {text}
          </Text>
        ))}
      </RowText>
      {row.chords.map(({ name, offset }, index) => (
        <RowText
          key={index}
          style={[styles.chords, styles.overSyllable, { fontSize: chordSize, [edge]: offset }]}
        >
          {name}
        </RowText>
      ))}
    </View>
  );
}

/** Draws rows that are already fitted, on a dark surface. Nothing here wraps or is measured. */
export function LyricRows({ rows }: { rows: readonly Row[] }): ReactNode {
  const lines: Row[][] = [];
  for (const row of rows) {
    if (row.startsLine || lines.length === 0) lines.push([]);
    lines.at(-1)?.push(row);
  }
  return lines.map((line, lineIndex) => (
    <View key={lineIndex} accessible style={lineIndex > 0 && { marginTop: line[0]?.gapAbove }}>
      {line.map((row, index) => (
        <LyricRow key={index} row={row} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', alignItems: 'flex-start' },
  fromRight: { alignItems: 'flex-end' },
  sung: { ...lyricFaces.plain, color: stagePalette.text },
  label: { ...lyricFaces.plain, color: stagePalette.accent, textTransform: 'uppercase' },
  chords: { ...lyricFaces.plain, color: stagePalette.second },
  overSyllable: { position: 'absolute', top: 0 },
});

import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { lyricColors, stagePalette } from '@/constants/colors';
import { lyricFaces } from '@/constants/lyricFaces';
import { labelTracking } from '@/lib/reading/proportions';
import type { Row } from '@/lib/reading/rows';
import { faceOf } from '@/lib/reading/textWidth';

import { RowText } from './RowText';

function drawRun({ text, marks }: Row['runs'][number], key: number): ReactNode {
  const { underline, color } = marks;
  const face = faceOf(marks);
  if (face === 'plain' && !underline && !color) return text;
  const style: TextStyle = {
    ...lyricFaces[face],
    ...(underline && { textDecorationLine: 'underline' }),
    ...(color && { color: lyricColors[color].stage }),
  };
  return (
    <Text key={key} style={style}>
      {text}
    </Text>
  );
}

function LyricRow({ row }: { row: Row }): ReactNode {
  const { fontSize, chordSize, chordHeight, textHeight, tight } = row;
  const { kind, rightToLeft, tall } = row.line;
  const startingAt = (offset: number): TextStyle =>
    rightToLeft
      ? { textAlign: 'right', marginRight: offset }
      : { textAlign: 'left', marginLeft: offset };
  return (
    // The line's script chooses its side, whatever the language of the device.
    <View
      style={[
        styles.row,
        { direction: 'ltr', height: chordHeight + textHeight, paddingTop: chordHeight },
      ]}
    >
      <RowText
        rightToLeft={rightToLeft}
        tight={tight}
        style={[
          styles[kind],
          startingAt(row.indent),
          // A set line height makes a phone clip tall letters. This lets them overhang the row.
          { fontSize, marginVertical: -fontSize },
          kind === 'label' && !tall && { letterSpacing: fontSize * labelTracking },
        ]}
      >
        {row.runs.map(drawRun)}
      </RowText>
      {row.chords.map(({ name, offset }, index) => (
        <RowText
          key={index}
          tight={tight}
          style={[
            styles.chords,
            styles.overSyllable,
            startingAt(offset),
            { fontSize: chordSize, top: chordSize / 4 },
          ]}
        >
          {name}
        </RowText>
      ))}
    </View>
  );
}

/** Draws rows that are already fitted, on a dark surface. Nothing here wraps or is measured. */
export const LyricRows = memo(function LyricRows({ rows }: { rows: readonly Row[] }): ReactNode {
  const lines: Row[][] = [];
  for (const row of rows) {
    if (row.startsLine || lines.length === 0) lines.push([]);
    lines.at(-1)?.push(row);
  }
  return lines.map((line, lineIndex) => (
    <View key={lineIndex} style={lineIndex > 0 && { marginTop: line[0]?.gapAbove }}>
      {line.map((row, index) => (
        <LyricRow key={index} row={row} />
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  sung: { ...lyricFaces.plain, color: stagePalette.text },
  label: { color: stagePalette.accent, textTransform: 'uppercase' },
  chords: { ...lyricFaces.plain, color: stagePalette.second },
  overSyllable: { position: 'absolute', left: 0, right: 0 },
});

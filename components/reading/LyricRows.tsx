import { memo, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { lyricColors, stagePalette } from '@/constants/colors';
import { lyricFaces } from '@/constants/lyricFaces';
import { labelTracking } from '@/lib/reading/proportions';
import type { Row } from '@/lib/reading/rows';
import { faceOf } from '@/lib/reading/textWidth';

import { RowText, Run, Stack } from './RowParts';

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
    <Run key={key} style={style}>
      {text}
    </Run>
  );
}

function LyricRow({ row }: { row: Row }): ReactNode {
  const { fontSize, chordSize, chordHeight, textHeight, tight } = row;
  const { kind, rightToLeft, tall } = row.line;
  const startingAt = (offset: number): TextStyle =>
    rightToLeft
      ? { textAlign: 'right', marginRight: offset }
      : { textAlign: 'left', marginLeft: offset };
  const textStyle: TextStyle = {
    ...styles[kind],
    ...startingAt(row.indent),
    ...(kind === 'label' && !tall && { letterSpacing: fontSize * labelTracking }),
    fontSize,
    // A set line height makes a phone clip tall letters. These let them overhang the row.
    marginTop: -fontSize,
    marginBottom: -fontSize,
  };
  const chordStyle = { ...styles.chords, ...styles.above, fontSize: chordSize, top: chordSize / 4 };
  return (
    <Stack style={{ ...styles.row, height: chordHeight + textHeight, paddingTop: chordHeight }}>
      <RowText rightToLeft={rightToLeft} tight={tight} style={textStyle}>
        {row.runs.map(drawRun)}
      </RowText>
      {row.chords.map(({ name, offset }, index) => (
        <RowText key={index} tight={tight} style={{ ...chordStyle, ...startingAt(offset) }}>
          {name}
        </RowText>
      ))}
    </Stack>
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
    <Stack key={lineIndex} style={{ marginTop: lineIndex > 0 ? line[0]?.gapAbove : 0 }}>
      {line.map((row, index) => (
        <LyricRow key={index} row={row} />
      ))}
    </Stack>
  ));
});

const styles = {
  // The line's script chooses its side, whatever the language of the device.
  row: { direction: 'ltr', boxSizing: 'border-box', justifyContent: 'center' },
  sung: { ...lyricFaces.plain, color: stagePalette.text },
  label: { color: stagePalette.accent, textTransform: 'uppercase' },
  chords: { ...lyricFaces.plain, color: stagePalette.second },
  above: { position: 'absolute', left: 0, right: 0 },
} satisfies Record<string, TextStyle>;

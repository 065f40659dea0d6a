import type { RecordKind, RecordOf } from '@shared/records';

const nameReaders: { [Kind in RecordKind]: (record: RecordOf<Kind>) => string } = {
  song: (song) => song.title,
  lyrics: (lyrics) => lyrics.title,
  setlist: (setlist) => setlist.name,
  autoturn: (autoTurn) => autoTurn.name,
  audio: (audio) => audio.fileName,
};

/** What the band calls a record of any kind. */
export function nameOf<Kind extends RecordKind>(kind: Kind, record: RecordOf<Kind>): string {
  return nameReaders[kind](record);
}

/** The locale's alphabetical order, with "Take 2" before "Take 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

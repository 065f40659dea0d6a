import { memoizeByRecord } from '@/lib/memoizeByRecord';
import { titleOfFile } from '@/lib/song/titleOfFile';

import type { ItemEdit } from './importItem';
import type { LyricsSource, TrackFileSource } from './importSource';
import { getNameKey } from './nameKey';
import {
  parseFileName,
  removeBareNumber,
  removeVersionSuffix,
  type SongName,
} from './parseFileName';

type SongSource = LyricsSource | TrackFileSource;

export interface CandidateName {
  titleKey: string;
  artist?: string;
  /** An alternative reading of a file name, which does not show that a song is a duplicate. */
  isGuess?: boolean;
}

type TrackName = SongName & Pick<CandidateName, 'isGuess'>;

function toCandidateName({ title, artist, isGuess }: TrackName): CandidateName {
  return { titleKey: getNameKey(title), artist, isGuess };
}

/** The key of the file name without its extension. */
export const getStemKey = memoizeByRecord(({ fileName }: SongSource) =>
  getNameKey(titleOfFile(fileName)),
);

function listTrackNames({ title, fileName }: TrackFileSource): TrackName[] {
  const parsed = parseFileName(fileName);
  // A backing track's artist tag often names its producer, so only the file name's artist counts.
  const { artist } = parsed;
  const withoutTrackNumber = { title: removeBareNumber(parsed.title), artist };
  const swapped = artist ? [{ title: artist, artist: parsed.title }] : [];
  const guesses = [{ title: removeVersionSuffix(parsed.title), artist }, ...swapped];
  return [
    { title, artist },
    parsed,
    { title: titleOfFile(fileName) },
    withoutTrackNumber,
    ...guesses.map((name) => ({ ...name, isGuess: true })),
  ];
}

const getSourceNames = memoizeByRecord((source: SongSource) =>
  (source.kind === 'track' ? listTrackNames(source) : [source]).map(toCandidateName),
);

/** The songs that `source` may belong to, most likely first. A name that the user typed is the only one. */
export function getCandidateNames(source: SongSource, edit: ItemEdit | undefined): CandidateName[] {
  return edit?.name ? [toCandidateName(edit.name)] : getSourceNames(source);
}

import { limits } from '@shared/limits';
import type { RecordKind } from '@shared/records';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Draft } from './change';

interface NameField<Kind extends RecordKind> {
  key: keyof Draft<Kind> & string;
  maxLength: number;
}

export const nameFields: { [Kind in RecordKind]: NameField<Kind> } = {
  song: { key: 'title', maxLength: limits.titleLength },
  lyrics: { key: 'title', maxLength: limits.titleLength },
  setlist: { key: 'name', maxLength: limits.setlistNameLength },
  autoturn: { key: 'name', maxLength: limits.titleLength },
  audio: { key: 'fileName', maxLength: limits.fileNameLength },
};

/** What the band calls a record of any kind. */
export function nameOf<Kind extends RecordKind>(kind: Kind, record: Draft<Kind>): string {
  return String(record[nameFields[kind].key] ?? '');
}

/** Returns a copy of `record` with its name field set to `name`. */
export function replaceName<Kind extends RecordKind>(
  kind: Kind,
  record: Draft<Kind>,
  name: string,
): Draft<Kind> {
  return { ...record, [nameFields[kind].key]: name };
}

function truncateText(text: string, maxLength: number): string {
  let truncated = '';
  for (const grapheme of splitGraphemes(text)) {
    if (truncated.length + grapheme.length > maxLength) break;
    truncated += grapheme;
  }
  return truncated.trimEnd();
}

/** Returns "name (suffix)", truncated between graphemes to fit the name limit of `kind`. */
export function appendNameSuffix(kind: RecordKind, name: string, suffix: string): string {
  const { maxLength } = nameFields[kind];
  const ending = ` (${truncateText(suffix.trim(), maxLength / 2)})`;
  return truncateText(name.trim(), maxLength - ending.length) + ending;
}

/** The key under which two names are duplicates: case and outer whitespace are ignored. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}

/** The locale's alphabetical order, with "Take 2" before "Take 10". */
export const compareNames = new Intl.Collator(undefined, { numeric: true }).compare;

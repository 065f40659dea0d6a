import { songSchema, type Song } from '@shared/records';
import * as z from 'zod';

import { FULL_LEVEL } from './trackLevel';

/** What the Song editor edits. */
export const songFormSchema = z.object({
  title: songSchema.shape.title,
  artist: songSchema.shape.artist.unwrap(),
  note: songSchema.shape.note.unwrap(),
  trackLevel: songSchema.shape.trackLevel.unwrap(),
  audioFileId: z.string(),
  lyricsId: z.string(),
  autoTurnId: z.string(),
});

export type SongForm = z.infer<typeof songFormSchema>;

/** The fields that were changed; one that was cleared is present, and undefined. */
export type SongEdits = Partial<SongForm>;

/** What stands in the form for a field that the song does not have. */
const blank: SongForm = {
  title: '',
  artist: '',
  note: '',
  trackLevel: FULL_LEVEL,
  audioFileId: '',
  lyricsId: '',
  autoTurnId: '',
};

const fields = songFormSchema.keyof().options;

export function formOf(song: Song | undefined): SongForm {
  const values = fields.map((field) => [field, song?.[field] ?? blank[field]]);
  return Object.fromEntries(values) as SongForm;
}

export function editsBetween(saved: SongForm, edited: SongForm): SongEdits {
  return Object.fromEntries(
    fields
      .filter((field) => edited[field] !== saved[field])
      .map((field) => [field, edited[field] === blank[field] ? undefined : edited[field]]),
  );
}

/**
 * The base of the three-way merge: an unedited field follows `saved`, and an edited one keeps the
 * value that it had in `base` when the user changed it.
 */
export function advanceBase(base: SongForm, saved: SongForm, edited: SongForm): SongForm {
  const values = fields.map((field) => [
    field,
    (edited[field] === saved[field] ? saved : base)[field],
  ]);
  return Object.fromEntries(values) as SongForm;
}

export function hasEdits(saved: SongForm, edited: SongForm): boolean {
  return fields.some((field) => edited[field] !== saved[field]);
}

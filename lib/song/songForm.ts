import { songSchema, type Song } from '@shared/records';
import * as z from 'zod';

/** What the Song editor edits. An empty string stands for "none". */
export const songFormSchema = z.object({
  title: songSchema.shape.title,
  artist: songSchema.shape.artist.unwrap(),
  audioFileId: z.string(),
  lyricsId: z.string(),
  autoTurnId: z.string(),
});

export type SongForm = z.infer<typeof songFormSchema>;

/** The fields that were changed; one that was cleared is present, and undefined. */
export type SongEdits = Partial<SongForm>;

const fields = songFormSchema.keyof().options;

export function formOf(song: Song | undefined): SongForm {
  return Object.fromEntries(fields.map((field) => [field, song?.[field] ?? ''])) as SongForm;
}

export function editsBetween(saved: SongForm, edited: SongForm): SongEdits {
  const changed = fields.filter((field) => edited[field] !== saved[field]);
  return Object.fromEntries(changed.map((field) => [field, edited[field] || undefined]));
}

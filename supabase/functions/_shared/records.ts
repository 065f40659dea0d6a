import * as z from 'zod';

import { limits } from './limits.ts';

// Postgres refuses NUL and half a surrogate pair, so neither may enter a record.
const controlCharacters = /[\p{Cc}\u2028\u2029]+/gu;
const loneSurrogates = /\p{Cs}/gu;

/** One line of a band's text, cleaned and trimmed. */
function oneLine(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(controlCharacters, ' ').replace(loneSurrogates, '').trim())
    .max(maxLength, `Keep the ${label} to ${maxLength} characters.`);
}

function requiredLine(label: string, maxLength: number): z.ZodString {
  return oneLine(label, maxLength).min(1, `Enter a ${label}.`);
}

const id = z.guid('An id must be a UUID.').toLowerCase();

// Loose, because a bandmate's newer app may add fields that this one must carry along.
const stamped = z.looseObject({
  id,
  updatedAt: z.iso.datetime({ offset: true }),
  deleted: z.boolean().default(false),
  /** On a "<name> (conflict)" copy: the record whose other version it holds. */
  conflictOf: id.optional(),
  /** The conflict copy whose contents this record last took through "Use this one". */
  adoptedCopyId: id.optional(),
});

export const songSchema = stamped.extend({
  title: requiredLine('title', limits.titleLength),
  artist: oneLine('artist', limits.artistLength).optional(),
  audioFileId: id.optional(),
  lyricsId: id.optional(),
  autoTurnId: id.optional(),
  /** The links that a deletion removed, kept so that a restore can make them again. */
  deletedLyricsId: id.optional(),
  deletedAutoTurnId: id.optional(),
  note: oneLine('note', limits.noteLength).optional(),
  /** The track's share of full volume; full when absent. */
  trackLevel: z.number().min(0).max(1).optional(),
});

export const lyricsSchema = stamped.extend({
  title: requiredLine('title', limits.titleLength),
  body: z.string(),
  sourceUrl: z.url({ protocol: /^https?$/ }).optional(),
});

export const setlistSchema = stamped.extend({
  name: requiredLine('name', limits.setlistNameLength),
  gigDate: z.iso.date('Enter a real date.').optional(),
  songIds: z
    .array(id)
    .max(limits.setlistEntries, `A setlist holds at most ${limits.setlistEntries} songs.`),
  /** The songs that a deletion removed. `index` counts them together with `songIds`, ascending. */
  deletedSongs: z.array(z.object({ songId: id, index: z.int().nonnegative() })).optional(),
});

export const autoTurnSchema = stamped.extend({
  name: requiredLine('name', limits.titleLength),
  songId: id,
  /** On a tombstone: restoring the song restores this too. */
  deletedWithSong: z.boolean().optional(),
  cuesMs: z
    .array(z.number().nonnegative())
    .max(limits.lyricsPages - 1)
    .refine(
      (cues) => cues.every((cue, index) => cue > (cues[index - 1] ?? -1)),
      'Each cue must come after the one before it.',
    ),
  /** The page count of the lyrics that the cues were timed against; absent if unknown. */
  pageCount: z.int().min(1).max(limits.lyricsPages).optional(),
});

export const audioFileSchema = stamped.extend({
  fileName: requiredLine('file name', limits.fileNameLength),
  remotePath: z.string().optional(),
  sizeBytes: z.int().positive().max(limits.trackBytes),
  durationMs: z.number().positive().optional(),
  hash: z.hash('sha256').toLowerCase(),
  /** Set when the user asks to upload the track again. A new value makes other devices retry it. */
  uploadRequestedAt: z.iso.datetime({ offset: true }).optional(),
  /** The band and the `uploadRequestedAt` of the upload that Manage Account Media deleted. */
  deletedUpload: z
    .looseObject({ bandId: z.string(), requestedAt: z.string().optional() })
    .optional(),
  /** On a tombstone: the song whose editor removed or replaced this track. */
  detachedFromSongId: id.optional(),
});

export const recordSchemas = {
  song: songSchema,
  lyrics: lyricsSchema,
  setlist: setlistSchema,
  autoturn: autoTurnSchema,
  audio: audioFileSchema,
} as const;

export type RecordKind = keyof typeof recordSchemas;
export const recordKinds = Object.keys(recordSchemas) as RecordKind[];

// Typed by their known fields only, so that a misspelt field does not compile.
type KnownFields<Schema extends z.ZodObject> = z.infer<z.ZodObject<Schema['shape']>>;

export type Song = KnownFields<typeof songSchema>;
export type Lyrics = KnownFields<typeof lyricsSchema>;
export type Setlist = KnownFields<typeof setlistSchema>;
export type AutoTurnConfig = KnownFields<typeof autoTurnSchema>;
export type AudioFile = KnownFields<typeof audioFileSchema>;

export type RecordOf<Kind extends RecordKind> = {
  song: Song;
  lyrics: Lyrics;
  setlist: Setlist;
  autoturn: AutoTurnConfig;
  audio: AudioFile;
}[Kind];

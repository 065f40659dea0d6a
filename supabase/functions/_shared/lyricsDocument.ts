import * as z from 'zod';

import { limits } from './limits.ts';
import { blockText, pageRanges } from './pageRanges.ts';

const colorSchema = z.enum(['red', 'gold', 'green', 'blue', 'purple']);

const markSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal(['bold', 'italic', 'underline']) }),
  z.strictObject({ type: z.literal('lyricColor'), attrs: z.strictObject({ name: colorSchema }) }),
]);

const textSchema = z.strictObject({
  type: z.literal('text'),
  text: z.string().min(1),
  marks: z.array(markSchema).optional(),
});

const blockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('paragraph'), content: z.array(textSchema).optional() }),
  z.strictObject({ type: z.literal('pageBreak') }),
]);

// Strict, because the editor would silently drop whatever it does not know at the next save.
export const documentSchema = z.strictObject({
  type: z.literal('doc'),
  content: z.array(blockSchema).min(1),
});

export type LyricColor = z.infer<typeof colorSchema>;
export type LyricsText = z.infer<typeof textSchema>;
/** One line of the song (a paragraph), or a page break. */
export type LyricsBlock = z.infer<typeof blockSchema>;
export type LyricsDocument = z.infer<typeof documentSchema>;

export const lyricColorNames: readonly LyricColor[] = colorSchema.options;

/** The document in a stored body, or undefined when this version cannot read all of it. */
export function documentOf(body: string, schema = documentSchema): LyricsDocument | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

function overLimit(count: number, limit: number, unit: string): string | undefined {
  if (count <= limit) return undefined;
  const [has, allowed] = [count, limit].map((figure) => figure.toLocaleString('en-GB'));
  return `These lyrics have ${has} ${unit}, and the limit is ${allowed}. Split them into two songs.`;
}

/** Measures `body` as the server does: UTF-8 bytes, escaped as a string in the record's JSON. */
function getSizeProblem(body: string): string | undefined {
  const byteCount = new TextEncoder().encode(JSON.stringify(body)).length;
  if (byteCount <= limits.lyricsBodyBytes) return undefined;
  return `With their formatting, these lyrics are over the ${limits.lyricsBodyBytes / 1e6} MB limit. Remove some bold, italic, underline or colour, or split them into two songs.`;
}

/** Why a body cannot be stored, in words fit to show; undefined when it can. */
export function lyricsBodyProblem(body: string): string | undefined {
  const blocks = documentOf(body)?.content;
  if (!blocks) {
    return 'These lyrics are damaged, or come from a newer Footlines. Update the app and try again.';
  }
  const characters = blocks.reduce((sum, block) => sum + [...blockText(block)].length, 0);
  // Line ends count too, so that empty lines cannot grow a body without bound.
  return (
    overLimit(characters + blocks.length - 1, limits.lyricsCharacters, 'characters') ??
    overLimit(pageRanges(blocks).length, limits.lyricsPages, 'pages') ??
    getSizeProblem(body)
  );
}

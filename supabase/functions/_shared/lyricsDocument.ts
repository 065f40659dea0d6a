import * as z from 'zod';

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

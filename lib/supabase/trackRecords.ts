import { audioFileSchema, songSchema, type AudioFile, type Song } from '@shared/records';
import * as z from 'zod';

import type { BandConnection } from './bandClient';
import { unwrapResponse } from './serverError';

const pageSchema = z.array(z.object({ record: z.unknown(), revision: z.number() }));

/** Reads until a page is empty, because the server's row limit is a project setting. */
async function fetchAllRecords<Item>(
  { client }: BandConnection,
  table: string,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  const records: Item[] = [];
  let lastRevision: number | undefined = 0;
  while (lastRevision !== undefined) {
    const query = client.from(table).select('record, revision').gt('revision', lastRevision);
    const page: z.infer<typeof pageSchema> = pageSchema.parse(
      unwrapResponse(await query.order('revision')),
    );
    records.push(...page.flatMap(({ record }) => schema.safeParse(record).data ?? []));
    lastRevision = page.at(-1)?.revision;
  }
  return records;
}

/** Every valid audio record on the server, including tombstones. */
export function fetchAudioRecords(band: BandConnection): Promise<AudioFile[]> {
  return fetchAllRecords(band, 'audio', audioFileSchema);
}

/** Every valid song on the server, including tombstones. */
export function fetchSongRecords(band: BandConnection): Promise<Song[]> {
  return fetchAllRecords(band, 'songs', songSchema);
}

/** Whether the server's version of the audio record replaced another. */
export async function hasEarlierAudioVersion(
  { client }: BandConnection,
  id: string,
): Promise<boolean> {
  const query = client.from('manifest').select('id').match({ kind: 'audio', id });
  return unwrapResponse(await query.neq('history', '[]')).length > 0;
}

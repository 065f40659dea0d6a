import type { SongName } from '@/lib/import/parseFileName';

/** The title and artist tags of an mp3 or m4a file. */
export async function readTrackTags(bytes: Uint8Array): Promise<Partial<SongName>> {
  // Imported on first use, so that start-up does not evaluate it.
  const { parseBuffer } = await import('music-metadata');
  const { common } = await parseBuffer(bytes, undefined, {
    skipCovers: true,
    // The default separator would split an artist such as "AC/DC".
    id3v23Separator: '',
  });
  return { title: common.title, artist: common.artist ?? common.artists?.[0] };
}

import { splitByWeight } from '@shared/splitByWeight';

import { formatSize } from '@/lib/audio/formatSize';
import type { ChosenFile, NewTrack } from '@/lib/audio/newTrack';
import { explain, Refusal } from '@/lib/refusal';

import type { ImportSource } from './importSource';
import type { SongName } from './parseFileName';
import type { TaskControl } from './progress';
import { readLyricsFile } from './readLyricsFile';
import { removeSequenceNumbers } from './removeSequenceNumbers';
import { resolveSongName } from './songName';

export interface ReadServices {
  createId(): string;
  checkTrack(file: ChosenFile): Promise<NewTrack>;
  readTags(bytes: Uint8Array): Promise<Partial<SongName>>;
}

interface InputFile extends ChosenFile {
  /** The file name that the song is named after. */
  unnumberedName: string;
}

export const MAX_TEXT_BYTES = 2 * 1024 ** 2;

const AUDIO_EXTENSION = /\.(?:mp3|m4a|wav|aiff?|flac|ogg|opus|aac|wma)$/i;
const TEXT_EXTENSION = /\.(?:txt|text|cho|chopro|chordpro|chords?|crd|pro|cpm|tab|onsong|e?lrc)$/i;
const ANY_EXTENSION = /\.\w+$/;
/** Hidden files that an operating system adds to a directory, such as `.DS_Store`. */
const SYSTEM_FILE = /^(?:\._|\.[\w-]+$|thumbs\.db$|desktop\.ini$)/i;

const CONCURRENT_TEXT_COUNT = 60;
/** Each track is held in memory while it is checked. */
const CONCURRENT_TRACK_COUNT = 3;

async function readTrack(chosen: InputFile, services: ReadServices): Promise<ImportSource> {
  // The check and the tag reader share one read.
  let content: ReturnType<ChosenFile['read']> | undefined;
  const read: ChosenFile['read'] = () => (content ??= chosen.read());

  const file = await services.checkTrack({ ...chosen, read });
  // A playable track with corrupt tags is named after its file.
  const tags = await services.readTags((await read()).bytes).catch(() => ({}));
  const name = resolveSongName(tags, chosen.unnumberedName);
  return { kind: 'track', id: services.createId(), fileName: chosen.name, file, ...name };
}

async function readLyrics(file: InputFile, services: ReadServices): Promise<ImportSource[]> {
  try {
    if (ANY_EXTENSION.test(file.name) && !TEXT_EXTENSION.test(file.name)) {
      throw new Refusal('This is not a lyrics file or a track. Save lyrics as plain text (.txt).');
    }
    if (file.sizeBytes > MAX_TEXT_BYTES) {
      throw new Refusal(`This is over the ${formatSize(MAX_TEXT_BYTES)} limit for a lyrics file.`);
    }
    const { bytes } = await file.read().catch((cause: unknown) => {
      throw new Refusal('This could not be read. Copy it to this device, then choose it again.', {
        cause,
      });
    });
    return readLyricsFile(bytes, file.unnumberedName, services.createId).map((source) => ({
      ...source,
      fileName: file.name,
    }));
  } finally {
    file.release();
  }
}

async function readFile(file: InputFile, services: ReadServices): Promise<ImportSource[]> {
  try {
    if (SYSTEM_FILE.test(file.name)) {
      file.release();
      return [];
    }
    return AUDIO_EXTENSION.test(file.name)
      ? [await readTrack(file, services)]
      : await readLyrics(file, services);
  } catch (error) {
    return [
      { kind: 'rejected', id: services.createId(), fileName: file.name, reason: explain(error) },
    ];
  }
}

/**
 * Reads `files` until done or aborted. A file that fails becomes a rejected source.
 * Every file is released, except the returned tracks: the caller passes those to `releaseSources`.
 */
export async function readSources(
  files: readonly ChosenFile[],
  services: ReadServices,
  { signal, onProgress }: TaskControl = {},
): Promise<ImportSource[]> {
  const unnumberedNames = removeSequenceNumbers(files.map(({ name }) => name));
  const inputFiles = files.map((file, index) => ({
    ...file,
    unnumberedName: unnumberedNames[index] ?? file.name,
  }));
  const batches = splitByWeight(inputFiles, CONCURRENT_TEXT_COUNT, ({ name }) =>
    AUDIO_EXTENSION.test(name) ? CONCURRENT_TEXT_COUNT / CONCURRENT_TRACK_COUNT : 1,
  );
  const sourcesByFile: ImportSource[][] = [];
  for (const batch of batches) {
    if (signal?.aborted) break;
    onProgress?.({
      name: batch[0]?.name ?? '',
      completedCount: sourcesByFile.length,
      totalCount: files.length,
    });
    sourcesByFile.push(...(await Promise.all(batch.map((file) => readFile(file, services)))));
  }
  files.slice(sourcesByFile.length).forEach((file) => file.release());
  return sourcesByFile.flat();
}

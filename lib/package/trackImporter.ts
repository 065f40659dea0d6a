import type { Song } from '@shared/records';
import { getTrackFormat } from '@shared/trackFile';

import { findReferencedHashes } from '@/lib/audio/removeOrphanedTracks';
import { formatOfBytes, isAppleLossless, trackFormats } from '@/lib/audio/trackFormat';
import type { TrackFormat } from '@/lib/audio/trackFormat';
import { normalizeName } from '@/lib/library/names';
import { writeFailure } from '@/lib/storage/writeFailure';

import type { PackageFile } from './listPackageFiles';
import { PackageFileError } from './packageError';
import type { PackageTask } from './packageTask';
import { parseRecord } from './parseRecord';
import type { PackageRecord, ReadFile, UnparsedRecord } from './readRecords';

interface TrackContent {
  hash: string;
  sizeBytes: number;
  format: TrackFormat;
}

function detectFormat(path: string, bytes: Uint8Array): TrackFormat {
  const format = formatOfBytes(bytes);
  if (!format) throw new PackageFileError(path, 'This file does not hold mp3 or m4a audio.');
  if (format === 'm4a' && isAppleLossless(bytes)) {
    const reason = 'This file is Apple Lossless, which many devices cannot play. Use mp3 or AAC.';
    throw new PackageFileError(path, reason);
  }
  return format;
}

/** Storage keys and iOS playback both depend on the extension. */
function correctExtension(fileName: string, format: TrackFormat): string {
  if (getTrackFormat(fileName) === format) return fileName;
  return `${fileName.replace(/\.(mp3|m4a)$/i, '')}.${format}`;
}

/** Copies a package's tracks into the track store, one at a time, and can roll them back. */
export class TrackImporter {
  /** The hashes of the tracks that were not on the device before. */
  readonly addedHashes = new Set<string>();
  private readonly filesByPath: ReadonlyMap<string, PackageFile>;
  private readonly contentsByFile = new Map<PackageFile, TrackContent>();

  constructor(
    private readonly files: readonly PackageFile[],
    private readonly readFile: ReadFile,
    private readonly task: PackageTask,
  ) {
    this.filesByPath = new Map(files.map((file) => [normalizeName(file.path), file]));
  }

  /** Parses an audio record and stores its track, if the package has it. */
  async importAudio({ path, fields }: UnparsedRecord): Promise<PackageRecord<'audio'>> {
    const file = this.findFileById(fields.id) ?? this.findFile(fields.fileName);
    if (!file) return { kind: 'audio', path, record: parseRecord('audio', path, fields) };

    const { hash, sizeBytes, format } = await this.storeTrack(file, String(fields.fileName));
    const declared = parseRecord('audio', path, { hash, ...fields, sizeBytes });
    if (declared.hash !== hash) {
      throw new PackageFileError(path, `This is not the SHA-256 of ${file.path}.`, 'hash');
    }
    const fileName = correctExtension(declared.fileName, format);
    return { kind: 'audio', path, record: parseRecord('audio', path, { ...declared, fileName }) };
  }

  /** Creates the audio record for `audio/<song.audioFileId>.mp3` when the package has none. */
  async importUndeclaredAudio(song: Song): Promise<PackageRecord<'audio'> | undefined> {
    const file = this.findFileById(song.audioFileId);
    if (!file) return undefined;
    const fileName = `${song.title}.${getTrackFormat(file.path)}`;
    const fields = { id: song.audioFileId, updatedAt: song.updatedAt, fileName };
    return this.importAudio({ kind: 'audio', path: file.path, fields });
  }

  listUnusedPaths(): string[] {
    return this.files.filter((file) => !this.contentsByFile.has(file)).map((file) => file.path);
  }

  /** Removes the added tracks that no audio record in the library refers to. */
  removeUnreferencedTracks(): Promise<void> {
    const { library, trackStore } = this.task;
    return library.runExclusive(async () => {
      const referencedHashes = findReferencedHashes(library);
      for (const hash of this.addedHashes) {
        if (!referencedHashes.has(hash)) await trackStore.remove(hash);
      }
    });
  }

  private findFile(name: unknown): PackageFile | undefined {
    return this.filesByPath.get(normalizeName(`audio/${name}`));
  }

  private findFileById(id: unknown): PackageFile | undefined {
    return trackFormats.map((format) => this.findFile(`${id}.${format}`)).find(Boolean);
  }

  private async storeTrack(file: PackageFile, displayName: string): Promise<TrackContent> {
    const cachedContent = this.contentsByFile.get(file);
    if (cachedContent) return cachedContent;

    const { trackStore, hashBytes } = this.task;
    const bytes = await this.readFile(file, `Copying ${displayName}`);
    const format = detectFormat(file.path, bytes);
    const hash = await hashBytes(bytes);
    if (!(await trackStore.has(hash))) {
      const address = file.entry.getAddress(bytes);
      try {
        await trackStore.keep(hash, format, address.uri);
      } catch (error) {
        throw writeFailure(error);
      } finally {
        address.release?.();
      }
      this.addedHashes.add(hash);
    }
    const content = { hash, format, sizeBytes: bytes.length };
    this.contentsByFile.set(file, content);
    return content;
  }
}

import { limits } from '@shared/limits';
import { accountManifestSchema } from '@shared/packageLayout';

import { findStoredHashes } from '@/lib/audio/storedHashes';
import { countOf } from '@/lib/format';
import type { Library } from '@/lib/library/library';
import { DAY_MS, RETENTION_DAYS } from '@/lib/library/retention';
import { Refusal } from '@/lib/refusal';

import { createImportReport, type ImportedItem } from './importReport';
import { listPackageFiles, type PackageFile } from './listPackageFiles';
import { throwUnreadableZip } from './packageError';
import { throwIfCancelled, type PackageTask } from './packageTask';
import { parseJsonObject } from './parseRecord';
import {
  collectEntries,
  decideImport,
  type AccountVersions,
  type ImportDecision,
} from './planImport';
import { assertUniqueIds, createFileReader, parseRecords, readRecordFiles } from './readRecords';
import type { PackageRecord, UnparsedRecord } from './readRecords';
import { TrackImporter } from './trackImporter';
import type { ZipFile } from './zipFile';

function isAudioRecord(item: PackageRecord): item is PackageRecord<'audio'> {
  return item.kind === 'audio';
}

async function readAccountVersions(
  file: PackageFile | undefined,
  accountId: string,
  isJustDownloaded: boolean,
): Promise<AccountVersions> {
  if (!file) return {};
  const bytes = await file.entry.readBytes().catch(throwUnreadableZip);
  const manifest = accountManifestSchema.safeParse(parseJsonObject(file.path, bytes)).data;
  if (manifest?.accountId !== accountId) return {};
  // The account may have purged the records of an older package, so those must be uploaded again.
  const isRecent = Date.now() - Date.parse(manifest.createdAt) < RETENTION_DAYS * DAY_MS;
  return isJustDownloaded || isRecent ? manifest.versionsByPath : {};
}

/** Audio comes last, so that an error in any other record is found before a track is copied. */
async function parsePackage(
  library: Library,
  unparsed: readonly UnparsedRecord[],
  trackImporter: TrackImporter,
): Promise<PackageRecord[]> {
  const songs = await parseRecords('song', unparsed);
  const titlesById = new Map(songs.map(({ record }) => [record.id, record.title]));
  const records: PackageRecord[] = [
    ...songs,
    ...(await parseRecords('lyrics', unparsed)),
    ...(await parseRecords('setlist', unparsed)),
    ...(await parseRecords('autoturn', unparsed, (fields) => {
      const songId = String(fields.songId).toLowerCase();
      return { name: titlesById.get(songId) ?? library.get('song', songId)?.title ?? 'Auto-turn' };
    })),
  ];

  const audioIds = new Set<string | undefined>();
  for (const item of unparsed.filter(({ kind }) => kind === 'audio')) {
    const audio = await trackImporter.importAudio(item);
    records.push(audio);
    audioIds.add(audio.record.id);
  }
  for (const { record: song } of songs) {
    if (audioIds.has(song.audioFileId)) continue;
    const audio = await trackImporter.importUndeclaredAudio(song);
    if (audio) records.push(audio);
    audioIds.add(song.audioFileId);
  }

  assertUniqueIds(records);
  return records;
}

function assertSongLimit(library: Library, decisions: readonly ImportDecision[]): void {
  const countSongs = (expected: ImportDecision['outcome']): number =>
    decisions.filter(({ kind, outcome }) => kind === 'song' && outcome === expected).length;
  const copyCount = decisions.filter(
    ({ kind, conflictCopy }) => kind === 'song' && conflictCopy,
  ).length;
  const addedCount = countSongs('added') + copyCount - countSongs('deleted');
  if (addedCount > 0 && library.list('song').length + addedCount > limits.librarySongs) {
    throw new Refusal(
      `This package would take the library over its limit of ${countOf(limits.librarySongs, 'song')}.`,
    );
  }
}

function commitRecords(
  { library, signal }: PackageTask,
  records: readonly PackageRecord[],
  accountVersions: AccountVersions,
): Promise<ImportDecision[]> {
  return library.runExclusive(async (writer) => {
    throwIfCancelled(signal);
    const nowMs = Date.now();
    const decisions = records.map((item) => decideImport(library, item, accountVersions, nowMs));
    assertSongLimit(library, decisions);
    await writer.write(collectEntries(library, decisions, nowMs));
    return decisions;
  });
}

/**
 * Imports all of `zipFile` or none of it. Tracks are stored first, and the records in one atomic
 * write, so an interruption never leaves a record without its track.
 */
export async function importPackage(
  zipFile: ZipFile,
  task: PackageTask,
  { isJustDownloaded = false } = {},
): Promise<ImportedItem[]> {
  const entries = await zipFile.listEntries(task.signal).catch(throwUnreadableZip);
  const { recordFiles, trackFiles, manifestFile, unknownPaths } = listPackageFiles(entries);
  const accountVersions = await readAccountVersions(
    manifestFile,
    task.account.id,
    isJustDownloaded,
  );
  const readFile = createFileReader([...recordFiles, ...trackFiles], task);
  const unparsed = await readRecordFiles(recordFiles, readFile);

  const trackImporter = new TrackImporter(trackFiles, readFile, task);
  return task.trackStore.suspendCleanup(async () => {
    try {
      const records = await parsePackage(task.library, unparsed, trackImporter);
      const audioFiles = records.filter(isAudioRecord).map(({ record }) => record);
      const storedHashes = await findStoredHashes(task.trackStore, [
        ...audioFiles,
        ...task.library.list('audio'),
      ]);
      return createImportReport(task.library, {
        decisions: await commitRecords(task, records, accountVersions),
        addedHashes: trackImporter.addedHashes,
        storedHashes,
        unusedPaths: [...trackImporter.listUnusedPaths(), ...unknownPaths],
      });
    } finally {
      // A failed cleanup leaves only unreferenced files, and must not replace the import's result.
      await trackImporter.removeUnreferencedTracks().catch(() => undefined);
    }
  });
}

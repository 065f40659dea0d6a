import { recordKinds, type RecordKind, type RecordOf } from '@shared/records';

import { getRowKey } from '@/lib/library/entry';

import { createYielder } from './createYielder';
import type { PackageFile, RecordFile } from './listPackageFiles';
import { PackageFileError, throwUnreadableZip } from './packageError';
import { throwIfCancelled, type PackageTask } from './packageTask';
import { omitUnsetFields, parseJsonObject, parseRecord, type JsonObject } from './parseRecord';

export interface UnparsedRecord {
  kind: RecordKind;
  path: string;
  fields: JsonObject;
}

export interface PackageRecord<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  path: string;
  record: RecordOf<Kind>;
}

export type ReadFile = (file: PackageFile, label: string) => Promise<Uint8Array<ArrayBuffer>>;

// Each read is dominated by latency, not by its size.
const concurrentReadCount = 32;

/** Returns a reader that checks for cancellation and reports progress through `files`. */
export function createFileReader(files: readonly PackageFile[], task: PackageTask): ReadFile {
  // A file costs about as much to open as 50 kB cost to read.
  const getWeight = ({ entry }: PackageFile): number => entry.sizeBytes + 50_000;
  const totalWeight = files.reduce((total, file) => total + getWeight(file), 0);
  let completedWeight = 0;

  return async (file, label) => {
    throwIfCancelled(task.signal);
    task.onProgress({ label, fraction: completedWeight / totalWeight });
    const bytes = await file.entry.readBytes().catch(throwUnreadableZip);
    completedWeight += getWeight(file);
    return bytes;
  };
}

export async function readRecordFiles(
  files: readonly RecordFile[],
  readFile: ReadFile,
): Promise<UnparsedRecord[]> {
  const orderedFiles = recordKinds.flatMap((kind) => files.filter((file) => file.kind === kind));
  const records: UnparsedRecord[] = [];
  const yieldIfDue = createYielder();
  for (let start = 0; start < orderedFiles.length; start += concurrentReadCount) {
    const batch = orderedFiles
      .slice(start, start + concurrentReadCount)
      .map(async (file) => ({ ...file, bytes: await readFile(file, 'Checking the package') }));
    for (const { kind, path, bytes } of await Promise.all(batch)) {
      records.push({ kind, path, fields: omitUnsetFields(kind, parseJsonObject(path, bytes)) });
    }
    await yieldIfDue();
  }
  return records;
}

/** Parses the records of `kind`. `getDefaults` supplies values for the fields that a file omits. */
export async function parseRecords<Kind extends RecordKind>(
  kind: Kind,
  records: readonly UnparsedRecord[],
  getDefaults?: (fields: JsonObject) => JsonObject,
): Promise<PackageRecord<Kind>[]> {
  const parsedRecords: PackageRecord<Kind>[] = [];
  const yieldIfDue = createYielder();
  for (const { path, fields } of records.filter((record) => record.kind === kind)) {
    const record = parseRecord(kind, path, { ...getDefaults?.(fields), ...fields });
    parsedRecords.push({ kind, path, record });
    await yieldIfDue();
  }
  return parsedRecords;
}

export function assertUniqueIds(records: readonly PackageRecord[]): void {
  const pathsByKey = new Map<string, string>();
  for (const item of records) {
    const otherPath = pathsByKey.get(getRowKey(item));
    if (otherPath) throw new PackageFileError(item.path, `${otherPath} has the same id.`, 'id');
    pathsByKey.set(getRowKey(item), item.path);
  }
}

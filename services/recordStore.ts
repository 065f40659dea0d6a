import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RecordStore, StoredRow } from '@/lib/library/recordStore';
import { bandKey } from '@/lib/storage/bandKey';

import { decodeRowText, encodeRowText, listChunkKeys } from './recordChunks';
import { listKeysWithPrefix } from './storageKeys';

/** `multiGet` deduplicates its keys in quadratic time, so a large library is read in batches. */
const readBatchSize = 250;

const getRowPrefix = (bandId: string): string => bandKey(bandId, 'records/');
const getChunkPrefix = (bandId: string): string => bandKey(bandId, 'chunks/');

let lastTask: Promise<unknown> = Promise.resolve();

/** Serializes reads and writes, so that a read never deletes the chunks of an unfinished write. */
function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await listKeysWithPrefix(prefix)).map((key) => key.slice(prefix.length));
}

/** One unreadable value fails the whole `multiGet`, so a failed batch is retried key by key. */
function readBatch(keys: readonly string[]): ReturnType<typeof AsyncStorage.multiGet> {
  const readPair = async (key: string): Promise<[string, string | null]> => [
    key,
    await AsyncStorage.getItem(key).catch(() => null),
  ];
  return AsyncStorage.multiGet(keys).catch(() => Promise.all(keys.map(readPair)));
}

/** Maps each of `keys` to its value, or to an empty string if it cannot be read. */
async function readValues(prefix: string, keys: readonly string[]): Promise<Map<string, string>> {
  const valuesByKey = new Map<string, string>();
  for (let start = 0; start < keys.length; start += readBatchSize) {
    const batch = keys.slice(start, start + readBatchSize).map((key) => prefix + key);
    for (const [key, value] of await readBatch(batch)) {
      valuesByKey.set(key.slice(prefix.length), value ?? '');
    }
  }
  return valuesByKey;
}

async function writeValues(prefix: string, pairs: readonly StoredRow[]): Promise<void> {
  if (pairs.length === 0) return;
  await AsyncStorage.multiSet(pairs.map(([key, value]) => [prefix + key, value]));
}

function removeValues(prefix: string, keys: readonly string[]): Promise<void> {
  return AsyncStorage.multiRemove(keys.map((key) => prefix + key));
}

/** Deletes unreferenced chunks in the background. After a failure, the next read tries again. */
function discardChunks(bandId: string, keys: readonly string[]): void {
  removeValues(getChunkPrefix(bandId), keys).catch(() => undefined);
}

/** Also discards the chunks of rows that were replaced or removed since the last read. */
async function readRows(bandId: string): Promise<StoredRow[]> {
  const rowPrefix = getRowPrefix(bandId);
  const chunkPrefix = getChunkPrefix(bandId);
  const valuesByKey = await readValues(rowPrefix, await listKeys(rowPrefix));
  const values = [...valuesByKey.values()];
  const chunksByKey = await readValues(chunkPrefix, values.flatMap(listChunkKeys));

  // An unreadable value may refer to any chunk.
  if (!values.includes('')) {
    const unusedKeys = (await listKeys(chunkPrefix)).filter((key) => !chunksByKey.has(key));
    discardChunks(bandId, unusedKeys);
  }
  return [...valuesByKey].map(([key, value]) => [key, decodeRowText(value, chunksByKey)]);
}

/**
 * On iOS, `multiSet` is atomic only for short values. Long rows are therefore written first, as
 * chunks under new keys, and one `multiSet` of short values then commits all of the rows.
 */
async function writeRows(bandId: string, rows: readonly StoredRow[]): Promise<void> {
  const encodedRows = rows.map(([key, text]) => ({ key, ...encodeRowText(text) }));
  const chunks = encodedRows.flatMap((row) => row.chunks);
  try {
    await writeValues(getChunkPrefix(bandId), chunks);
  } catch (error) {
    const chunkKeys = chunks.map(([key]) => key);
    discardChunks(bandId, chunkKeys);
    throw error;
  }
  const pairs = encodedRows.map(({ key, value }): StoredRow => [key, value]);
  await writeValues(getRowPrefix(bandId), pairs);
}

export function openRecordStore(bandId: string): RecordStore {
  return {
    readAll: () => enqueueTask(() => readRows(bandId)),
    write: (rows) => enqueueTask(() => writeRows(bandId, rows)),
    remove: (keys) => enqueueTask(() => removeValues(getRowPrefix(bandId), keys)),
  };
}

export async function removeRecords(bandId: string): Promise<void> {
  for (const prefix of [getRowPrefix(bandId), getChunkPrefix(bandId)]) {
    await AsyncStorage.multiRemove(await listKeysWithPrefix(prefix));
  }
}

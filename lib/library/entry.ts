import { recordKinds, recordSchemas, type RecordKind, type RecordOf } from '@shared/records';
import * as z from 'zod';

import { getCompiledSchema } from './compiledSchema';
import type { StoredRow } from './recordStore';

const storageFormat = 1;

/** A record with its hash and its sync state. */
export interface Entry<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordOf<Kind>;
  hash: string;
  /** The hash and the server revision of the last-synced version. */
  syncedHash?: string;
  syncedRevision?: number;
  /** The last-synced version, kept as the base of a three-way merge once `record` differs. */
  syncedRecord?: RecordOf<Kind>;
  /** The hash of an upload whose response has not been received. */
  sentHash?: string;
  /** The version with `sentHash`, kept once `record` differs. */
  sentRecord?: RecordOf<Kind>;
  /** The hash of the version that a package wrote. While it equals `hash`, no local edit exists. */
  importedHash?: string;
  /** When this device first stored the tombstone, by its own clock. */
  deletedAtMs?: number;
}

export type UnreadableReason = 'damaged' | 'newerFormat';

const versioned = z.object({ format: z.int() });
const envelope = z.object({
  kind: z.enum(recordKinds),
  record: z.unknown(),
  hash: z.string(),
  syncedHash: z.string().optional(),
  syncedRevision: z.number().optional(),
  syncedRecord: z.unknown().optional(),
  sentHash: z.string().optional(),
  sentRecord: z.unknown().optional(),
  importedHash: z.string().optional(),
  deletedAtMs: z.number().optional(),
});

export function getRowKey({ kind, record }: { kind: RecordKind; record: { id: string } }): string {
  return `${kind}/${record.id}`;
}

/** Whether the server may hold another version because of a change made on this device. */
export function isPending({ hash, syncedHash, sentHash }: Entry): boolean {
  return hash !== syncedHash || sentHash !== undefined;
}

/** The version of the entry's record that has `hash`, if the entry holds it. */
export function findVersion(entry: Entry, hash: string | undefined): Entry['record'] | undefined {
  if (hash === undefined) return undefined;
  if (hash === entry.hash) return entry.record;
  if (hash === entry.syncedHash) return entry.syncedRecord;
  return hash === entry.sentHash ? entry.sentRecord : undefined;
}

/** Returns `entry` as it would be had it never been synced. */
export function omitSyncState({ kind, record, hash, deletedAtMs }: Entry): Entry {
  return { kind, record, hash, deletedAtMs };
}

/** Records that the server holds the version with `hash`. The entry stays pending if it differs. */
export function markSynced(
  entry: Entry,
  { hash, revision }: { hash: string; revision: number },
): Entry {
  return {
    ...omitSyncState(entry),
    syncedHash: hash,
    syncedRevision: revision,
    syncedRecord: hash === entry.hash ? undefined : findVersion(entry, hash),
  };
}

export function entryToRow(entry: Entry): StoredRow {
  return [getRowKey(entry), JSON.stringify({ format: storageFormat, ...entry })];
}

export function entryFromText(text: string): Entry | UnreadableReason {
  try {
    const stored: unknown = JSON.parse(text);
    if (getCompiledSchema(versioned).parse(stored).format > storageFormat) return 'newerFormat';
    const entry = getCompiledSchema(envelope).parse(stored);
    const schema = getCompiledSchema(recordSchemas[entry.kind]);
    return {
      ...entry,
      record: schema.parse(entry.record),
      syncedRecord: entry.syncedRecord ? schema.parse(entry.syncedRecord) : undefined,
      sentRecord: entry.sentRecord ? schema.parse(entry.sentRecord) : undefined,
    };
  } catch {
    return 'damaged';
  }
}

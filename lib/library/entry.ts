import { recordKinds, recordSchemas, type RecordKind, type RecordOf } from '@shared/records';
import * as z from 'zod';

import type { StoredRow } from './recordStore';

const storageFormat = 1;

/** A record with its hash, and the hash it had when last synced. It is pending where they differ. */
export interface Entry<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  record: RecordOf<Kind>;
  hash: string;
  syncedHash?: string;
  /** When this device first stored the tombstone, by its own clock. */
  deletedAtMs?: number;
}

export type UnreadableReason = 'damaged' | 'newerFormat';

const versioned = z.looseObject({ format: z.int() });
const envelope = z.object({
  kind: z.enum(recordKinds),
  record: z.unknown(),
  hash: z.string(),
  syncedHash: z.string().optional(),
  deletedAtMs: z.number().optional(),
});

export function getRowKey({ kind, record }: { kind: RecordKind; record: { id: string } }): string {
  return `${kind}/${record.id}`;
}

export function entryToRow(entry: Entry): StoredRow {
  return [getRowKey(entry), JSON.stringify({ format: storageFormat, ...entry })];
}

export function entryFromText(text: string): Entry | UnreadableReason {
  try {
    const stored = versioned.parse(JSON.parse(text));
    if (stored.format > storageFormat) return 'newerFormat';
    const entry = envelope.parse(stored);
    return { ...entry, record: recordSchemas[entry.kind].parse(entry.record) };
  } catch {
    return 'damaged';
  }
}

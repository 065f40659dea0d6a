import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RecordKind, RecordOf } from '@shared/records';
import stringify from 'safe-stable-stringify';

/** The record as stable JSON, without `updatedAt`. */
export function serializeContent(record: object): string {
  const content: object = { ...record, updatedAt: undefined };
  return stringify(content);
}

/** Hashes what a record says, not when: the same edit made on two devices has one hash. */
export function recordHash(record: RecordOf<RecordKind>): string {
  return bytesToHex(sha256(utf8ToBytes(serializeContent(record))));
}

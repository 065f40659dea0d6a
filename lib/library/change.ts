import { lyricsBodyProblem } from '@shared/lyricsBodyProblem';
import { recordSchemas, type RecordKind, type RecordOf } from '@shared/records';

import { Refusal } from '@/lib/refusal';

import { findVersion, type Entry } from './entry';
import { recordHash } from './recordHash';

/** A record as an editor hands it over: the library stamps the time. */
export type Draft<Kind extends RecordKind> = Omit<RecordOf<Kind>, 'updatedAt' | 'deleted'> & {
  deleted?: boolean;
};

export type Change = { [Kind in RecordKind]: { kind: Kind; record: Draft<Kind> } }[RecordKind];

/** TypeScript cannot relate `{ kind, record }` to the `Change` union while `Kind` is generic. */
export function createChange<Kind extends RecordKind>(kind: Kind, record: Draft<Kind>): Change {
  const change: { kind: RecordKind; record: object } = { kind, record };
  return change as Change;
}

/** Validates, stamps and hashes a change. Throws a `Refusal` that names what is wrong. */
export function entryForChange(change: Change, previous: Entry | undefined, nowMs: number): Entry {
  // An edit is always newer than what it replaces, even on a device whose clock is behind.
  const stampMs = Math.max(nowMs, previous ? Date.parse(previous.record.updatedAt) + 1 : 0);
  const { data: record, error } = recordSchemas[change.kind].safeParse({
    ...change.record,
    updatedAt: new Date(stampMs).toISOString(),
  });
  if (error) throw new Refusal(error.issues[0]?.message, { cause: error });

  // Checked here and not in the schema, so that opening a library need not parse every song's words.
  const bodyProblem = change.kind === 'lyrics' && lyricsBodyProblem(change.record.body);
  if (bodyProblem) throw new Refusal(bodyProblem);

  return createEntry(change.kind, record, previous, nowMs);
}

/** The entry for a valid `record` that replaces `previous`, with the sync state carried over. */
export function createEntry(
  kind: RecordKind,
  record: Entry['record'],
  previous: Entry | undefined,
  nowMs: number,
): Entry {
  const hash = recordHash(record);
  const retainVersion = (versionHash: string | undefined): Entry['record'] | undefined =>
    previous && versionHash !== hash ? findVersion(previous, versionHash) : undefined;
  return {
    ...previous,
    kind,
    record,
    hash,
    syncedRecord: retainVersion(previous?.syncedHash),
    sentRecord: retainVersion(previous?.sentHash),
    deletedAtMs: record.deleted ? nowMs : undefined,
  };
}

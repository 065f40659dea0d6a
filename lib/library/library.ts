import { limits } from '@shared/limits';
import { recordKinds, type RecordKind, type RecordOf } from '@shared/records';

import { countOf } from '@/lib/format';
import { createListeners } from '@/lib/listeners';
import { Refusal } from '@/lib/refusal';
import { writeFailure } from '@/lib/storage/writeFailure';

import { entryForChange, type Change } from './change';
import { entryFromText, entryToRow, type Entry, type UnreadableReason } from './entry';
import type { RecordStore, StoredRow } from './recordStore';
import { Shelf } from './shelf';

export interface PendingChange {
  entityType: RecordKind;
  id: string;
  op: 'upsert' | 'delete';
}

/** One band's records: read from memory, and written through to the device before they show. */
export class Library {
  /** Why each unreadable row was passed over. Those rows stay on the device, untouched. */
  readonly unreadable: UnreadableReason[] = [];

  private readonly listeners = createListeners();
  private readonly shelves: { [Kind in RecordKind]: Shelf<Kind> } = {
    song: new Shelf('song'),
    lyrics: new Shelf('lyrics'),
    setlist: new Shelf('setlist'),
    autoturn: new Shelf('autoturn'),
    audio: new Shelf('audio'),
  };
  private readonly unsynced = new Map<string, PendingChange>();
  private pendingList: readonly PendingChange[] | undefined;
  private lastWrite: Promise<unknown> = Promise.resolve();

  readonly subscribe = this.listeners.subscribe;

  constructor(
    private readonly store: RecordStore,
    private readonly now: () => number,
    rows: readonly StoredRow[],
  ) {
    const entries: Entry[] = [];
    for (const [, text] of rows) {
      const entry = entryFromText(text);
      if (typeof entry === 'string') this.unreadable.push(entry);
      else entries.push(entry);
    }
    this.remember(entries);
  }

  /** The live record with this id; a tombstone counts as absent. */
  get<Kind extends RecordKind>(kind: Kind, id: string | undefined): RecordOf<Kind> | undefined {
    const record = this.getEntry(kind, id)?.record;
    return record?.deleted ? undefined : record;
  }

  /** The live record or tombstone with this id, with its hashes. */
  getEntry<Kind extends RecordKind>(kind: Kind, id: string | undefined): Entry<Kind> | undefined {
    return id === undefined ? undefined : this.shelf(kind).entry(id);
  }

  getTombstone<Kind extends RecordKind>(
    kind: Kind,
    id: string | undefined,
  ): RecordOf<Kind> | undefined {
    const record = this.getEntry(kind, id)?.record;
    return record?.deleted ? record : undefined;
  }

  /** The tombstones of a kind, unordered. The same array until that kind changes. */
  listTombstones<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[] {
    return this.shelf(kind).listTombstones();
  }

  /** The ids of the live records with this name, ignoring case and outer whitespace. */
  findIdsByName(kind: RecordKind, name: string): readonly string[] {
    return this.shelf(kind).findIdsByName(name);
  }

  /** The live records of a kind, A to Z. */
  list<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[] {
    return this.shelf(kind).live();
  }

  /** What has changed on this device since it was last synced. */
  pending(): readonly PendingChange[] {
    return (this.pendingList ??= [...this.unsynced.values()]);
  }

  /** Saves all of the changes or none. A record saved with `deleted` becomes a tombstone. */
  save(changes: readonly Change[]): Promise<void> {
    return this.update(() => changes);
  }

  /**
   * Like `save`, for changes that depend on stored records: no other write comes between the call
   * to `getChanges` and the write of its result.
   */
  update(getChanges: () => readonly Change[]): Promise<void> {
    const write = this.lastWrite.then(() => this.commit(getChanges()));
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  private async commit(changes: readonly Change[]): Promise<void> {
    const entries = changes.flatMap((change) => {
      const previous = this.shelf(change.kind).entry(change.record.id);
      const entry = entryForChange(change, previous, this.now());
      return entry.hash === previous?.hash ? [] : [entry];
    });
    if (entries.length === 0) return;
    this.refuseTooManySongs(entries);
    try {
      await this.store.write(entries.map(entryToRow));
    } catch (error) {
      throw writeFailure(error);
    }
    this.remember(entries);
    this.listeners.notify();
  }

  private refuseTooManySongs(entries: readonly Entry[]): void {
    const added = entries.filter(
      ({ kind, record }) => kind === 'song' && !record.deleted && !this.get('song', record.id),
    ).length;
    if (added > 0 && this.list('song').length + added > limits.librarySongs) {
      throw new Refusal(`A library holds at most ${countOf(limits.librarySongs, 'song')}.`);
    }
  }

  private remember(entries: readonly Entry[]): void {
    for (const kind of recordKinds) {
      this.shelf(kind).put(entries.filter((entry) => entry.kind === kind));
    }
    for (const { kind, record, hash, syncedHash } of entries) {
      const key = `${kind}/${record.id}`;
      const op = record.deleted ? 'delete' : 'upsert';
      if (hash === syncedHash) this.unsynced.delete(key);
      else this.unsynced.set(key, { entityType: kind, id: record.id, op });
    }
    this.pendingList = undefined;
  }

  private shelf<Kind extends RecordKind>(kind: Kind): Shelf<Kind> {
    return this.shelves[kind];
  }
}

export async function openLibrary(
  store: RecordStore,
  now: () => number = Date.now,
): Promise<Library> {
  return new Library(store, now, await store.readAll());
}

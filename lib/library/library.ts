import { limits } from '@shared/limits';
import { recordKinds, type RecordKind, type RecordOf } from '@shared/records';

import { countOf } from '@/lib/format';
import { createListeners } from '@/lib/listeners';
import { Refusal } from '@/lib/refusal';
import { writeFailure } from '@/lib/storage/writeFailure';

import { entryForChange, type Change } from './change';
import {
  entryFromText,
  entryToRow,
  getRowKey,
  isPending,
  type Entry,
  type UnreadableReason,
} from './entry';
import type { ExternalChanges, RecordStore, StoredRow } from './recordStore';
import { Shelf } from './shelf';

export interface PendingChange {
  entityType: RecordKind;
  id: string;
  op: 'upsert' | 'delete';
}

/** Writes entries as they are, without validating or stamping them. */
export interface EntryWriter {
  write(entries: readonly Entry[]): Promise<void>;
  /** Removes entries from the device, leaving no tombstone. */
  remove(entries: readonly Entry[]): Promise<void>;
}

function throwWriteFailure(cause: unknown): never {
  throw writeFailure(cause);
}

/** One band's records: read from memory, and written through to the device before they show. */
export class Library {
  private readonly listeners = createListeners();
  private readonly shelves: { [Kind in RecordKind]: Shelf<Kind> } = {
    song: new Shelf('song'),
    lyrics: new Shelf('lyrics'),
    setlist: new Shelf('setlist'),
    autoturn: new Shelf('autoturn'),
    audio: new Shelf('audio'),
  };
  private readonly entriesByKey = new Map<string, Entry>();
  private readonly unreadableByKey = new Map<string, UnreadableReason>();
  private readonly unsynced = new Map<string, PendingChange>();
  private pendingList: readonly PendingChange[] | undefined;
  private lastTask: Promise<unknown> = Promise.resolve();

  private readonly writer: EntryWriter = {
    write: async (entries) => {
      if (entries.length === 0) return;
      await this.store.write(entries.map(entryToRow)).catch(throwWriteFailure);
      this.cacheEntries(entries);
      this.listeners.notify();
    },
    remove: async (entries) => {
      if (entries.length === 0) return;
      const keys = entries.map(getRowKey);
      await this.store.remove(keys).catch(throwWriteFailure);
      this.evictKeys(keys);
      this.listeners.notify();
    },
  };

  readonly subscribe = this.listeners.subscribe;

  private constructor(
    private readonly store: RecordStore,
    private readonly now: () => number,
  ) {}

  static async open(store: RecordStore, now: () => number = Date.now): Promise<Library> {
    const library = new Library(store, now);
    if (store.readInBatches) await store.readInBatches((rows) => library.cacheRows(rows));
    else library.cacheRows(await store.readAll());
    return library;
  }

  /** Why each unreadable row was skipped. Those rows stay on the device, untouched. */
  get unreadable(): UnreadableReason[] {
    return [...this.unreadableByKey.values()];
  }

  /** Every live record and tombstone, by row key. */
  get entries(): ReadonlyMap<string, Entry> {
    return this.entriesByKey;
  }

  getUnreadableReason(rowKey: string): UnreadableReason | undefined {
    return this.unreadableByKey.get(rowKey);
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

  /** The live records of a kind, A to Z. */
  list<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[] {
    return this.shelf(kind).live();
  }

  /** The entries of a kind's tombstones, unordered. The same array until they change. */
  listDeletedEntries<Kind extends RecordKind>(kind: Kind): readonly Entry<Kind>[] {
    return this.shelf(kind).listDeletedEntries();
  }

  /** The tombstones of a kind, unordered. */
  listTombstones<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
    return this.listDeletedEntries(kind).map((entry) => entry.record);
  }

  /** The ids of the live records with this name, ignoring case and outer whitespace. */
  findIdsByName(kind: RecordKind, name: string): readonly string[] {
    return this.shelf(kind).findIdsByName(name);
  }

  /** What has changed on this device since it was last synced. */
  pending(): readonly PendingChange[] {
    return (this.pendingList ??= [...this.unsynced.values()]);
  }

  /**
   * Saves all of the changes or none, replacing whatever is stored: use `update` for changes that
   * derive from stored records. A record saved with `deleted` becomes a tombstone.
   */
  save(changes: readonly Change[]): Promise<void> {
    return this.update(() => changes);
  }

  /** An atomic read-modify-write: saves what `getChanges` derives from the up-to-date library. */
  update(getChanges: () => readonly Change[]): Promise<void> {
    return this.runExclusive((writer) => writer.write(this.createEntries(getChanges())));
  }

  /**
   * Runs `task` once the library holds what other tabs wrote, and blocks writes from every tab
   * until it settles. Awaiting `save`, `update` or `runExclusive` inside `task` deadlocks.
   */
  runExclusive<Result>(task: (writer: EntryWriter) => Promise<Result>): Promise<Result> {
    const { tabs } = this.store;
    const result = this.lastTask.then(() => {
      if (!tabs) return task(this.writer);
      return tabs.runExclusive(async () => {
        this.applyExternalChanges(await tabs.readExternalChanges().catch(throwWriteFailure));
        return task(this.writer);
      });
    });
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Loads other tabs' writes as they happen. Returns the function that stops it. */
  watchOtherTabs(): (() => void) | undefined {
    // A failed refresh is retried by the next write, which reports the error.
    const loadExternalChanges = (): void =>
      void this.runExclusive(async () => undefined).catch(() => undefined);
    loadExternalChanges();
    return this.store.tabs?.subscribeToWrites(loadExternalChanges);
  }

  private applyExternalChanges({ rows, removedKeys }: ExternalChanges): void {
    if (rows.length === 0 && removedKeys?.length === 0) return;
    this.evictKeys(removedKeys ?? [...this.entriesByKey.keys(), ...this.unreadableByKey.keys()]);
    this.cacheRows(rows);
    this.listeners.notify();
  }

  /** Of several changes to one record the last applies, and one that alters nothing is dropped. */
  private createEntries(changes: readonly Change[]): Entry[] {
    const changesByKey = new Map(changes.map((change) => [getRowKey(change), change]));
    const entries = [...changesByKey.values()].flatMap((change) => {
      const previous = this.getEntry(change.kind, change.record.id);
      const entry = entryForChange(change, previous, this.now());
      return entry.hash === previous?.hash ? [] : [entry];
    });
    this.refuseTooManySongs(entries);
    return entries;
  }

  private refuseTooManySongs(entries: readonly Entry[]): void {
    const added = entries.filter(
      ({ kind, record }) => kind === 'song' && !record.deleted && !this.get('song', record.id),
    ).length;
    if (added > 0 && this.list('song').length + added > limits.librarySongs) {
      throw new Refusal(`A library holds at most ${countOf(limits.librarySongs, 'song')}.`);
    }
  }

  private cacheRows(rows: readonly StoredRow[]): void {
    const entries: Entry[] = [];
    for (const [key, text] of rows) {
      const entry = entryFromText(text);
      if (typeof entry === 'string') {
        this.evictKeys([key]);
        this.unreadableByKey.set(key, entry);
      } else {
        entries.push(entry);
      }
    }
    this.cacheEntries(entries);
  }

  private cacheEntries(entries: readonly Entry[]): void {
    for (const kind of recordKinds) {
      this.shelf(kind).put(entries.filter((entry) => entry.kind === kind));
    }
    for (const entry of entries) {
      const { kind, record } = entry;
      const key = getRowKey(entry);
      const op = record.deleted ? 'delete' : 'upsert';
      this.entriesByKey.set(key, entry);
      this.unreadableByKey.delete(key);
      if (isPending(entry)) this.unsynced.set(key, { entityType: kind, id: record.id, op });
      else this.unsynced.delete(key);
    }
    this.pendingList = undefined;
  }

  private evictKeys(keys: readonly string[]): void {
    for (const key of keys) {
      const entry = this.entriesByKey.get(key);
      if (entry) this.shelf(entry.kind).remove(entry.record.id);
      this.entriesByKey.delete(key);
      this.unreadableByKey.delete(key);
      this.unsynced.delete(key);
    }
    this.pendingList = undefined;
  }

  private shelf<Kind extends RecordKind>(kind: Kind): Shelf<Kind> {
    return this.shelves[kind];
  }
}

export const openLibrary = Library.open;

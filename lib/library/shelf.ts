import type { RecordKind, RecordOf } from '@shared/records';

import type { Entry } from './entry';
import { NameIndex } from './nameIndex';
import { compareNames, nameOf } from './names';

// Past this many changes at once, sorting afresh is cheaper than placing each one.
const mostPlacedOneByOne = 50;

/** The entries of one kind in memory, with the live ones kept in alphabetical order. */
export class Shelf<Kind extends RecordKind> {
  private readonly entries = new Map<string, Entry<Kind>>();
  private sorted: readonly RecordOf<Kind>[] | undefined;
  private deletedEntries: readonly Entry<Kind>[] | undefined;
  // Built on first use, so that start-up does not pay for it.
  private nameIndex: NameIndex<Kind> | undefined;

  constructor(private readonly kind: Kind) {}

  entry(id: string): Entry<Kind> | undefined {
    return this.entries.get(id);
  }

  /** The same array until something on this shelf changes. */
  live(): readonly RecordOf<Kind>[] {
    this.sorted ??= [...this.entries.values()]
      .map((entry) => entry.record)
      .filter((record) => !record.deleted)
      .sort((first, second) => this.compare(first, second));
    return this.sorted;
  }

  listDeletedEntries(): readonly Entry<Kind>[] {
    this.deletedEntries ??= [...this.entries.values()].filter((entry) => entry.record.deleted);
    return this.deletedEntries;
  }

  findIdsByName(name: string): readonly string[] {
    this.nameIndex ??= new NameIndex(this.kind, this.live());
    return this.nameIndex.findIds(name);
  }

  put(entries: readonly Entry<Kind>[]): void {
    if (entries.length > mostPlacedOneByOne) this.sorted = undefined;
    for (const entry of entries) {
      const replaced = this.entries.get(entry.record.id)?.record;
      this.entries.set(entry.record.id, entry);
      if (replaced?.deleted || entry.record.deleted) this.deletedEntries = undefined;
      if (replaced) this.nameIndex?.remove(replaced);
      if (!entry.record.deleted) this.nameIndex?.add(entry.record);
      if (!this.sorted) continue;
      const others = this.sorted.filter((record) => record !== replaced);
      if (!entry.record.deleted) others.splice(this.placeOf(entry.record, others), 0, entry.record);
      this.sorted = others;
    }
  }

  remove(id: string): void {
    const isLive = !this.entries.get(id)?.record.deleted;
    this.entries.delete(id);
    this.deletedEntries = undefined;
    if (isLive) {
      this.sorted = undefined;
      this.nameIndex = undefined;
    }
  }

  private compare(first: RecordOf<Kind>, second: RecordOf<Kind>): number {
    const byName = compareNames(nameOf(this.kind, first), nameOf(this.kind, second));
    return byName || (first.id < second.id ? -1 : 1);
  }

  private placeOf(record: RecordOf<Kind>, sorted: readonly RecordOf<Kind>[]): number {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.compare(sorted[middle] ?? record, record) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

import type { RecordKind, RecordOf } from '@shared/records';

import { nameOf, normalizeName } from './names';

/** Record ids by normalized name, so that a duplicate check does not scan the library. */
export class NameIndex<Kind extends RecordKind> {
  private readonly idsByName = new Map<string, readonly string[]>();

  constructor(
    private readonly kind: Kind,
    records: readonly RecordOf<Kind>[],
  ) {
    for (const record of records) this.add(record);
  }

  findIds(name: string): readonly string[] {
    return this.idsByName.get(normalizeName(name)) ?? [];
  }

  add(record: RecordOf<Kind>): void {
    const name = nameOf(this.kind, record);
    this.idsByName.set(normalizeName(name), [...this.findIds(name), record.id]);
  }

  remove(record: RecordOf<Kind>): void {
    const name = nameOf(this.kind, record);
    const remainingIds = this.findIds(name).filter((id) => id !== record.id);
    this.idsByName.set(normalizeName(name), remainingIds);
  }
}

/** A map from each key to its values, in insertion order. */
export class MultiMap<Value> {
  private readonly valuesByKey = new Map<string, Value[]>();

  get(key: string | undefined): readonly Value[] {
    return (key === undefined ? undefined : this.valuesByKey.get(key)) ?? [];
  }

  /** Does nothing if `key` is undefined. */
  add(key: string | undefined, value: Value): void {
    if (key === undefined) return;
    const values = this.valuesByKey.get(key);
    if (values) values.push(value);
    else this.valuesByKey.set(key, [value]);
  }
}

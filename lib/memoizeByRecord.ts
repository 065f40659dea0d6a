/** Caches `compute` per record. The library replaces a record on each change, so it is never stale. */
export function memoizeByRecord<Item extends object, Result>(
  compute: (record: Item) => Result,
): (record: Item) => Result {
  const results = new WeakMap<Item, Result>();
  return (record: Item): Result => {
    let result = results.get(record);
    if (result === undefined) {
      result = compute(record);
      results.set(record, result);
    }
    return result;
  };
}

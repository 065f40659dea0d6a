/** Splits `items` in order into batches, each ending with the item that reaches `batchWeight`. */
export function splitByWeight<Item>(
  items: readonly Item[],
  batchWeight: number,
  getWeight: (item: Item) => number,
): Item[][] {
  const batches: Item[][] = [];
  let weight = Infinity;
  for (const item of items) {
    if (weight >= batchWeight) {
      batches.push([]);
      weight = 0;
    }
    batches.at(-1)?.push(item);
    weight += getWeight(item);
  }
  return batches;
}

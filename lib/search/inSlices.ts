/** Short enough for a key press that arrives meanwhile to still make its frame. */
const SLICE_MS = 4;

/** Visits every item in the background, a few milliseconds at a time. Returns the way to stop. */
export function visitInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => unknown,
  onDone?: () => void,
): () => void {
  const remaining = items.values();
  let timer = setTimeout(visitSlice);

  function visitSlice(): void {
    const deadline = Date.now() + SLICE_MS;
    do {
      const { done, value } = remaining.next();
      if (done) return onDone?.();
      visit(value);
    } while (Date.now() < deadline);
    timer = setTimeout(visitSlice);
  }

  return (): void => clearTimeout(timer);
}

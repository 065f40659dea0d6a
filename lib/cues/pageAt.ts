/**
 * The page that the cues call for, counted from 0: `pageIndexAt([10000, 20000], 10000)` is 1.
 * It knows nothing of the lyrics, so the caller holds it to the pages that exist.
 */
export function pageIndexAt(cuesMs: readonly number[], positionMs: number): number {
  return cuesMs.filter((cueMs) => cueMs <= positionMs).length;
}

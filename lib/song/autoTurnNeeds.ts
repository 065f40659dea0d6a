/** What a song lacks before its cues can be recorded, or undefined when it is ready. */
export function autoTurnNeeds(hasTrack: boolean, pageCount: number): string | undefined {
  const steps = [
    !hasTrack && 'attach a track',
    pageCount === 0 && 'write lyrics of two pages or more',
    pageCount === 1 && 'add a page break to the lyrics',
  ].filter(Boolean);
  return steps.length > 0 ? `First ${steps.join(' and ')}.` : undefined;
}

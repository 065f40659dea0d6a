export const FULL_LEVEL = 1;
const STEPS = 20;
/** Never silent: a track that plays without a sound would pass for a fault on stage. */
export const LOWEST_LEVEL = FULL_LEVEL / STEPS;

/** The level one step of 5% up or down: `steppedLevel(0.8, -1)` is 0.75. */
export function steppedLevel(level: number, direction: 1 | -1): number {
  const stepped = (Math.round(level * STEPS) + direction) / STEPS;
  return Math.min(Math.max(stepped, LOWEST_LEVEL), FULL_LEVEL);
}

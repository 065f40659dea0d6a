import { pageIndexAt } from '@/lib/cues/pageAt';

import { lastStepOf, type Place, type StageState } from './stageState';

/** A phone's reading can slip back this far. Any further is a seek from the lock screen. */
const SLIP_MS = 1000;

function isAutoTurning({ settings, song, transport }: StageState): boolean {
  return settings.autoTurnEnabled && song.cuesMs !== undefined && transport !== 'stopped';
}

/** When a long page's later screenfuls are due, spread evenly over the page's time. */
function stepTimesMs(state: StageState, page: number): number[] {
  const { song, durationMs } = state;
  const fromMs = song.cuesMs?.[page - 1] ?? 0;
  const lengthMs = Math.min(song.cuesMs?.[page] ?? durationMs, durationMs) - fromMs;
  const laterSteps = lengthMs > 0 ? lastStepOf(state, page) : 0;
  const eachMs = lengthMs / (laterSteps + 1);
  return Array.from({ length: laterSteps }, (_, index) => fromMs + eachMs * (index + 1));
}

function timedPlace(state: StageState, positionMs: number): Place {
  const page = pageIndexAt(state.song.cuesMs ?? [], positionMs);
  return { page, step: pageIndexAt(stepTimesMs(state, page), positionMs) };
}

/** Shows what the cues call for, whatever was turned to by hand. */
export function snapToCues(state: StageState): StageState {
  return isAutoTurning(state) ? { ...state, ...timedPlace(state, state.positionMs) } : state;
}

/** Moves the track's clock on. The page changes only as a cue passes, so a manual turn holds. */
export function advanceTo(state: StageState, positionMs: number, at: number): StageState {
  const moved = { ...state, positionMs };
  if (positionMs < state.positionMs - SLIP_MS) return snapToCues(moved);
  if (positionMs <= state.positionMs) return state;
  if (!isAutoTurning(state)) return moved;

  const before = timedPlace(state, state.positionMs);
  const due = timedPlace(state, positionMs);
  const hasCuePassed = due.page > before.page;
  const shouldTurn =
    due.page === state.page
      ? due.step > state.step && (hasCuePassed || due.step > before.step)
      : hasCuePassed;
  return shouldTurn ? { ...moved, ...due, autoTurnedAt: at } : moved;
}

/** The next cue that will change the page on show, and the page that it leads to. */
export function comingTurn(state: StageState): { atMs: number; page: number } | undefined {
  if (!isAutoTurning(state)) return undefined;
  return state.song.cuesMs
    ?.map((atMs, index) => ({ atMs, page: index + 1 }))
    .find(
      ({ atMs, page }) =>
        atMs > state.positionMs && atMs <= state.durationMs && page !== state.page,
    );
}

/** The position at which auto-turn next steps through the current page, if it will. */
export function getNextStepMs(state: StageState): number | undefined {
  const { page, step, positionMs } = state;
  if (!isAutoTurning(state) || timedPlace(state, positionMs).page !== page) return undefined;
  return stepTimesMs(state, page)
    .slice(step)
    .find((stepMs) => stepMs > positionMs);
}

/** The next position at which the screen changes: a cue, a step or a second of the countdown. */
export function nextChangeMs(state: StageState, positionMs: number): number {
  const { page, step } = timedPlace(state, positionMs);
  const leftMs = (state.song.cuesMs?.[page] ?? state.durationMs) - positionMs;
  const secondMs = positionMs + (Math.max(leftMs, 0) % 1000 || 1000);
  return Math.min(secondMs, stepTimesMs(state, page)[step] ?? Infinity);
}

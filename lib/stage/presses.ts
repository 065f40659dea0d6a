import { snapToCues } from './autoTurn';
import type { ReadSong } from './stageSong';
import { lastStepOf, type Press, type StageState } from './stageState';
import { atRest, songAfter, songBefore } from './visits';

const SECOND_PRESS_MS = 3000;
const SAME_TURN_MS = 700;

/** What a press means, given who made it and what came just before. */
interface Meaning {
  isTwoSwitch: boolean;
  /** The performer and a cue made the same turn, and the cue was first. */
  isSameTurn: boolean;
  /** The outcome if this is the second press; otherwise a wait for the second. */
  twice(outcome: StageState): StageState;
  /** `twice` where Stage guard applies, and otherwise the outcome at once. */
  guarded(outcome: StageState): StageState;
}

export function stop(state: StageState): StageState {
  return { ...state, ...atRest, page: 0, step: 0 };
}

function play(state: StageState): StageState {
  if (!isPlayable(state)) return { ...state, track: 'missing' };
  const playing: StageState = { ...state, transport: 'playing' };
  return state.transport === 'interrupted' ? playing : snapToCues(playing);
}

export function isPlayable({ track }: StageState): boolean {
  return track === 'loading' || track === 'ready';
}

/** Whether a two-switch pedal's "next" would start the track instead of turning. */
export function doesNextPlay(state: StageState): boolean {
  const { transport, page, hasFinished } = state;
  if (transport !== 'stopped') return transport === 'interrupted';
  return page === 0 && !hasFinished && isPlayable(state);
}

/** Whether a pedal press of `action` would change only the page or step. */
export function isPageTurn(state: StageState, action: Press['action']): boolean {
  const { view, page, step, song, settings } = state;
  if (view !== 'song' || action === 'playStop') return false;
  if (action === 'prev') return page > 0 || step > 0;
  if (settings.isTwoSwitch && doesNextPlay(state)) return false;
  return page < song.pages.length - 1 || step < lastStepOf(state, page);
}

function next(state: StageState, meaning: Meaning, read: ReadSong): StageState {
  const { page, step, song, set, beforeRequest, transport } = state;
  if (meaning.isTwoSwitch && doesNextPlay(state)) return play(state);
  if (meaning.isSameTurn) return state;
  if (step < lastStepOf(state, page)) return { ...state, step: step + 1 };
  if (page < song.pages.length - 1) return { ...state, page: page + 1, step: 0 };
  // A song by itself has nothing after it that is worth cutting its track for.
  if (!set.setlist && !beforeRequest && transport !== 'stopped') return state;
  return meaning.guarded(songAfter(state, read));
}

function prev(state: StageState, meaning: Meaning, read: ReadSong): StageState {
  const { page, step, transport } = state;
  if (step > 0) return { ...state, step: step - 1 };
  if (page > 0) return { ...state, page: page - 1, step: lastStepOf(state, page - 1) };
  if (transport === 'stopped') return songBefore(state, read);
  return meaning.isTwoSwitch && transport === 'playing' ? meaning.twice(stop(state)) : state;
}

function playStop(state: StageState, meaning: Meaning): StageState {
  return state.transport === 'playing' ? meaning.guarded(stop(state)) : play(state);
}

/** The pedal input that leaves the end card. One extra "next" must not close a setlist. */
export function getExitInput({ settings, set }: StageState): 'playStop' | 'next' | 'nextTwice' {
  if (!settings.isTwoSwitch) return 'playStop';
  return set.setlist ? 'nextTwice' : 'next';
}

function applyEndCardPress(state: StageState, { action, by }: Press, meaning: Meaning): StageState {
  if (action === 'prev') return { ...state, view: 'song' };
  if (by !== 'foot') return state;
  const exitInput = getExitInput(state);
  const exited: StageState = { ...state, view: 'exit' };
  if (exitInput === 'nextTwice' && action === 'next') return meaning.twice(exited);
  return exitInput === action ? exited : state;
}

/** Gives up on a second press that has not come in time. */
export function expireFirstPress(state: StageState, at: number): StageState {
  const isStale = state.firstPress && at - state.firstPress.at > SECOND_PRESS_MS;
  return isStale ? { ...state, firstPress: undefined } : state;
}

export function applyPress(before: StageState, press: Press, read: ReadSong): StageState {
  const { action, by, at } = press;
  const { settings, transport, autoTurnedAt = -Infinity } = before;
  const isGuarding = settings.stageGuard && transport === 'playing';
  const isSecond = expireFirstPress(before, at).firstPress?.action === action;
  const state: StageState = { ...before, firstPress: undefined, autoTurnedAt: undefined };

  const meaning: Meaning = {
    isTwoSwitch: settings.isTwoSwitch && by === 'foot',
    isSameTurn: isGuarding && at - autoTurnedAt <= SAME_TURN_MS,
    twice: (outcome) => (isSecond ? outcome : { ...state, firstPress: { action, at } }),
    guarded: (outcome) => (isGuarding && by === 'foot' ? meaning.twice(outcome) : outcome),
  };
  if (state.view !== 'song') return applyEndCardPress(state, press, meaning);
  return { next, prev, playStop }[action](state, meaning, read);
}

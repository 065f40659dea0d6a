import { advanceTo, snapToCues } from './autoTurn';
import { applyPress, expireFirstPress, stop } from './presses';
import type { ReadSong } from './stageSong';
import { lastStepOf, type StageAction, type StageState } from './stageState';
import { atRest, backToSet, openItem, openRequest } from './visits';

/** Keeps the page, and holds the step to the screenfuls that it now takes. */
function remeasure(before: StageState, stepCounts: readonly number[]): StageState {
  const state = { ...before, stepCounts };
  if (stepCounts[state.page] === before.stepCounts[state.page]) return state;
  const timed = snapToCues(state);
  const { step } = timed.page === state.page ? timed : state;
  return { ...state, step: Math.min(step, lastStepOf(state, state.page)) };
}

/** Every rule of the stage. Pedal, corner, title and clock are four ways into it. */
export function reduceStage(state: StageState, action: StageAction, read: ReadSong): StageState {
  const isPlaying = state.transport === 'playing';

  switch (action.type) {
    case 'press':
      return applyPress(state, action, read);
    case 'hold': {
      const isStop = state.settings.isTwoSwitch && action.action === 'prev';
      return isStop && state.transport !== 'stopped' ? stop(state) : state;
    }
    case 'tick':
      if (!isPlaying) return state;
      return advanceTo(expireFirstPress(state, action.at), action.positionMs, action.at);
    case 'loaded':
      if (state.track !== 'loading') return state;
      return { ...state, track: 'ready', durationMs: action.durationMs };
    case 'ended':
      return isPlaying ? { ...state, ...atRest, hasFinished: true } : state;
    case 'interrupted':
      return isPlaying ? { ...state, transport: 'interrupted', firstPress: undefined } : state;
    case 'failed':
      return { ...state, ...atRest, track: 'missing' };
    case 'jump':
      if (action.index !== state.index) return openItem(state, action.index, read);
      return { ...backToSet(state, read), view: 'song', firstPress: undefined };
    case 'request':
      return openRequest(state, read(action.song));
    case 'measured':
      return action.pages === state.song.pages ? remeasure(state, action.stepCounts) : state;
    case 'settings': {
      const changed = { ...state, settings: action.settings };
      return state.settings.autoTurnEnabled ? changed : snapToCues(changed);
    }
  }
}

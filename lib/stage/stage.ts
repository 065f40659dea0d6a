import { createListeners } from '@/lib/listeners';
import type { PedalAction } from '@/lib/pedal/pedalMap';

import { reduceStage } from './reduceStage';
import type { ReadSong } from './stageSong';
import type { Press, StageAction, StageSettings, StageState } from './stageState';
import { openingState, type Opening } from './visits';

/** One performance's state, which the screen and the player both follow. */
export interface Stage {
  state: () => StageState;
  subscribe: (listener: () => void) => () => void;
  dispatch: (action: StageAction) => void;
  press: (action: PedalAction, by: Press['by']) => void;
  read: ReadSong;
}

export function createStage(opening: Opening, settings: StageSettings, read: ReadSong): Stage {
  const { subscribe, notify } = createListeners();
  let state = openingState(opening, settings, read);

  function dispatch(action: StageAction): void {
    const before = state;
    state = reduceStage(state, action, read);
    if (state !== before) notify();
  }

  return {
    state: () => state,
    subscribe,
    dispatch,
    press: (action, by) => dispatch({ type: 'press', action, by, at: Date.now() }),
    read,
  };
}

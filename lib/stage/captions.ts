import { formatLength } from '@/lib/format';
import { openingWords } from '@/lib/lyrics/openingWords';

import { comingTurn, getNextStepMs } from './autoTurn';
import { doesNextPlay, isPlayable } from './presses';
import { comingSong, lastStepOf, type StageState } from './stageState';

/** Rounded up, so that it reaches 0:00 at the moment itself. */
function formatWait(ms: number): string {
  return formatLength(Math.ceil(ms / 1000) * 1000);
}

export function positionCaption({ set, index, song, beforeRequest }: StageState): string {
  if (beforeRequest) return 'Request';
  return set.setlist ? `Song ${index + 1} of ${set.songs.length}` : (song.artist ?? '');
}

export function timeLeftCaption(state: StageState): string {
  if (!isPlayable(state) || state.durationMs === 0) return '';
  const time = formatLength(Math.max(state.durationMs - state.positionMs, 0));
  return state.transport === 'stopped' ? time : `−${time}`;
}

/** What the performer has to do or know right now; '' when there is nothing. */
export function promptCaption(state: StageState): string {
  const { firstPress, transport, settings } = state;
  if (transport === 'interrupted') {
    return `Interrupted – press ${settings.isTwoSwitch ? 'next' : 'play'} to carry on`;
  }
  if (!firstPress) return '';
  if (firstPress.action !== 'next') return 'Press again to stop';
  return comingSong(state) ? 'Press again for the next song' : 'Press again to end the set';
}

/** What "next" leads to: a label, and the words to read ahead. */
function comingUp(state: StageState): { label: string; line: string } {
  const { song, page, step, set, beforeRequest } = state;
  if (step < lastStepOf(state, page)) return { label: 'Next', line: 'More of this page' };
  const nextPage = song.pages[page + 1];
  if (nextPage) return { label: 'Next page', line: openingWords(nextPage) };
  const coming = comingSong(state);
  if (coming) return { label: beforeRequest ? 'Back to' : 'Next song', line: coming.title };
  return { label: set.setlist ? 'Last page of the set' : 'Last page', line: '' };
}

export function previewLine(state: StageState): string {
  return comingUp(state).line;
}

export function previewLabel(state: StageState): string {
  const nextStepMs = getNextStepMs(state);
  if (nextStepMs !== undefined) return `Turns in ${formatWait(nextStepMs - state.positionMs)}`;
  const turn = comingTurn(state);
  if (turn) {
    const wait = formatWait(turn.atMs - state.positionMs);
    // After a manual turn, the next cue may not lead to the page that is previewed.
    return turn.page === state.page + 1 ? `Turns in ${wait}` : `Page ${turn.page + 1} in ${wait}`;
  }
  const isStart = state.settings.isTwoSwitch && doesNextPlay(state);
  return isStart ? 'Next plays the track, then' : comingUp(state).label;
}

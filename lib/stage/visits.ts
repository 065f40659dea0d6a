import type { Song } from '@shared/records';

import type { ReadSong, StageSong } from './stageSong';
import type { StageSet, StageSettings, StageState } from './stageState';

/** Where a performance opens. It always opens in silence. */
export interface Opening {
  set: StageSet;
  index: number;
  page: number;
  request?: { song: Song; page: number };
}

export const atRest = {
  transport: 'stopped',
  positionMs: 0,
  firstPress: undefined,
  autoTurnedAt: undefined,
} as const;

function visit(song: StageSong, page = 0): Omit<StageState, 'set' | 'settings' | 'index'> {
  const withoutAudio = song.audioFileId ? 'missing' : 'none';
  return {
    ...atRest,
    song,
    view: 'song',
    beforeRequest: undefined,
    page: Math.min(page, song.pages.length - 1),
    step: 0,
    stepCounts: [],
    track: song.audio ? 'loading' : withoutAudio,
    durationMs: song.audio?.durationMs ?? 0,
    hasFinished: false,
  };
}

export function openingState(
  { set, index, page, request }: Opening,
  settings: StageSettings,
  read: ReadSong,
): StageState {
  const state = { set, settings, index, ...visit(read(set.songs[index] ?? set.songs[0]), page) };
  return request ? openRequest(state, read(request.song), request.page) : state;
}

export function openItem(state: StageState, index: number, read: ReadSong, page = 0): StageState {
  const song = state.set.songs[index];
  return song ? { ...state, index, ...visit(read(song), page) } : state;
}

export function openRequest(state: StageState, song: StageSong, atPage = 0): StageState {
  const { page, view, hasFinished } = state;
  const beforeRequest = state.beforeRequest ?? { page, view, hasFinished };
  return { ...state, ...visit(song, atPage), beforeRequest };
}

/** Ends a request, at the place where the set was left. Outside a request it changes nothing. */
export function backToSet(state: StageState, read: ReadSong): StageState {
  if (!state.beforeRequest) return state;
  const { page, ...asLeft } = state.beforeRequest;
  return { ...openItem(state, state.index, read, page), ...asLeft };
}

export function songAfter(state: StageState, read: ReadSong): StageState {
  if (state.beforeRequest) return backToSet(state, read);
  if (state.index === state.set.songs.length - 1) return { ...state, ...atRest, view: 'endCard' };
  return openItem(state, state.index + 1, read);
}

export function songBefore(state: StageState, read: ReadSong): StageState {
  return state.beforeRequest ? backToSet(state, read) : openItem(state, state.index - 1, read);
}

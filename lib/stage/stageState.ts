import type { Song } from '@shared/records';

import type { PlayerEvent } from '@/lib/audio/trackPlayer';
import type { LyricPage } from '@/lib/lyrics/pages';
import type { PedalAction } from '@/lib/pedal/pedalMap';
import type { Prefs } from '@/lib/prefs';

import type { StageSong } from './stageSong';

export interface StageSettings extends Pick<Prefs, 'autoTurnEnabled' | 'stageGuard' | 'muted'> {
  isTwoSwitch: boolean;
}

/** What is being performed: a setlist, or one song by itself. */
export interface StageSet {
  setlist?: { id: string; name: string };
  songs: readonly [Song, ...Song[]];
}

/** A page and one of its screenfuls, both counted from 0. */
export interface Place {
  page: number;
  step: number;
}

export interface StageState extends Place {
  set: StageSet;
  settings: StageSettings;
  /** The set's current item. It stays put during a request. */
  index: number;
  /** A new object for each visit, even to the same song. */
  song: StageSong;
  view: 'song' | 'endCard' | 'exit';
  /** Set while a request is on stage: how the set's current item was left. */
  beforeRequest: Pick<StageState, 'page' | 'view' | 'hasFinished'> | undefined;
  /** The screenfuls that each page takes on this device; empty until they are measured. */
  stepCounts: readonly number[];
  track: 'none' | 'loading' | 'ready' | 'missing';
  transport: 'stopped' | 'playing' | 'interrupted';
  durationMs: number;
  positionMs: number;
  /** The track has played to its end on this visit. */
  hasFinished: boolean;
  /** A press that takes effect only if it is made again. */
  firstPress: { action: PedalAction; at: number } | undefined;
  autoTurnedAt: number | undefined;
}

export interface Press {
  type: 'press';
  action: PedalAction;
  by: 'foot' | 'hand';
  at: number;
}

/** `at` is the time of day in milliseconds; `positionMs` is the track's own clock. */
export type StageAction =
  | Press
  | { type: 'hold'; action: PedalAction }
  | { type: 'tick'; positionMs: number; at: number }
  | { type: 'loaded'; durationMs: number }
  | { type: PlayerEvent }
  | { type: 'jump'; index: number }
  | { type: 'request'; song: Song }
  | { type: 'measured'; pages: readonly LyricPage[]; stepCounts: readonly number[] }
  | { type: 'settings'; settings: StageSettings };

export function lastStepOf({ stepCounts }: StageState, page: number): number {
  return (stepCounts[page] ?? 1) - 1;
}

/** The song that "next" leads to from the last page, if there is one. */
export function comingSong({ set, index, beforeRequest }: StageState): Song | undefined {
  return set.songs[beforeRequest?.view === 'song' ? index : index + 1];
}

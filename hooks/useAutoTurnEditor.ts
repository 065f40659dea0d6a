import { useEffect, useMemo, useReducer, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLibrary } from '@/contexts/LibraryContext';
import { usePedalDevice } from '@/contexts/PedalContext';
import { useToast } from '@/contexts/ToastContext';
import {
  differsFrom,
  draftOfCues,
  editCueDraft,
  stampProblem,
  timesOf,
  type CueDraft,
  type CueEdit,
} from '@/lib/cues/cueDraft';
import { cueCommandOf, markingHint, retakeStartMs, type CueCommand } from '@/lib/cues/cuePedal';
import { cueProblems, type CueProblem } from '@/lib/cues/cueRules';
import { followCues } from '@/lib/cues/followCues';
import { pageIndexAt } from '@/lib/cues/pageAt';
import { saveCues } from '@/lib/cues/saveCues';
import { findTimingProblem } from '@/lib/cues/timingProblem';
import { pagesOf, type LyricPage } from '@/lib/lyrics/pages';
import { newId } from '@/services/newId';
import type { AutoTurnConfig, Lyrics, Song } from '@shared/records';

import { usePedal } from './usePedal';
import { useRecord } from './useRecords';
import { useTransport, type Transport } from './useTransport';

export interface CueEditor {
  lyrics: Lyrics | undefined;
  pages: readonly LyricPage[];
  pageIndex: number;
  /** What the next press will do. */
  hint: string;
  transport: Transport;
  draft: CueDraft;
  cuesMs: readonly number[];
  problems: readonly CueProblem[];
  /** After a refused save, the first problem that is still to mend. */
  refusedFor: CueProblem | undefined;
  /** Why the saved cues are marked "check timing". */
  timingProblem: string | undefined;
  hasUnsavedChanges: boolean;
  edit: (edit: CueEdit) => void;
  stamp: () => void;
  save: () => Promise<boolean>;
}

function useCuedPage({ player, isPlaying, landing }: Transport, cuesMs: readonly number[]): number {
  const [pageIndex, setPageIndex] = useState(0);
  useEffect(() => {
    // At rest the clock shows the landing, which a seek may miss by a frame of audio.
    const source = isPlaying && player ? player : { positionMs: (): number => landing.positionMs };
    return followCues(source, cuesMs, (positionMs) =>
      setPageIndex(pageIndexAt(cuesMs, positionMs)),
    );
  }, [player, isPlaying, landing, cuesMs]);
  return pageIndex;
}

export function useAutoTurnEditor(song: Song, saved: AutoTurnConfig | undefined): CueEditor {
  const library = useLibrary();
  const showToast = useToast();
  const lyrics = useRecord('lyrics', song.lyricsId);
  const pages = useMemo(() => pagesOf(lyrics?.body ?? ''), [lyrics]);
  const audio = useRecord('audio', song.audioFileId);
  const transport = useTransport(audio, song.trackLevel);
  const { player, isPlaying, landing, playOrPause } = transport;
  const mode = { isTwoSwitch: usePedalDevice().map.isTwoSwitch, isPlaying };
  const [base, setBase] = useState(saved);
  const baseCuesMs = base?.cuesMs ?? [];
  const [draft, edit] = useReducer(editCueDraft, baseCuesMs, draftOfCues);
  const hasUnsavedChanges = differsFrom(draft.rows, baseCuesMs);
  // An unedited draft follows `saved`, which another tab or a stacked editor can change.
  if (saved !== base && !hasUnsavedChanges) {
    setBase(saved);
    edit({ type: 'reset', cuesMs: saved?.cuesMs ?? [] });
  }
  const cuesMs = useMemo(() => timesOf(draft.rows), [draft.rows]);
  const pageIndex = Math.min(useCuedPage(transport, cuesMs), pages.length - 1);

  // Players disagree slightly about a track's length, so the stored one decides on every device.
  const bounds = { pageCount: pages.length, durationMs: audio?.durationMs ?? transport.durationMs };
  const problems = cueProblems(
    draft.rows.map(({ ms }) => ms),
    bounds,
  );
  const [wasRefused, setWasRefused] = useState(false);
  if (wasRefused && problems.length === 0) setWasRefused(false);

  function stamp(): void {
    if (!player) return;
    const positionMs = isPlaying ? player.positionMs() : landing.positionMs;
    const message = stampProblem(draft.rows, positionMs, pages.length);
    showToast(message ? { message } : undefined);
    if (!message) edit({ type: 'stamp', positionMs });
  }

  async function save(): Promise<boolean> {
    Keyboard.dismiss();
    setWasRefused(problems.length > 0);
    if (problems.length > 0) return false;
    const cues = { id: base?.id ?? newId(), cuesMs, pageCount: pages.length };
    const { conflictNotice } = await saveCues(library, { ...cues, song, base });
    if (conflictNotice) showToast({ message: conflictNotice });
    return true;
  }

  const undo = (): void => edit({ type: 'undo' });

  function retake(): void {
    undo();
    transport.seekTo(retakeStartMs(timesOf((draft.before ?? draft).rows), landing.positionMs));
  }

  const commands: Record<CueCommand, () => void> = { playOrPause, stamp, undo, retake };
  usePedal((action) => commands[cueCommandOf(action, mode)]());

  return {
    lyrics,
    pages,
    pageIndex,
    hint: markingHint({ ...mode, ...bounds, restingMs: landing.positionMs, cuesMs, pageIndex }),
    transport,
    draft,
    cuesMs,
    problems,
    refusedFor: wasRefused ? problems[0] : undefined,
    timingProblem: saved && findTimingProblem(library, saved),
    hasUnsavedChanges,
    edit,
    stamp,
    save,
  };
}

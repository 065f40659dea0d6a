import debounce from 'lodash.debounce';
import * as z from 'zod';

import type { Library } from '@/lib/library/library';

import type { Stage } from './stage';
import { findSet, type SetAddress } from './stageSet';
import type { StageState } from './stageState';
import type { Opening } from './visits';

/** Long enough for the turn to be drawn before anything is written. */
const SAVE_DELAY_MS = 60;

const songPage = z.object({ songId: z.guid(), page: z.int().nonnegative() });
const pointSchema = songPage.extend({
  setlistId: z.guid().optional(),
  index: z.int().nonnegative(),
  request: songPage.optional(),
});

export const resumeSchema = z.object({ point: pointSchema.optional().catch(undefined) });
export type ResumePoint = z.infer<typeof pointSchema>;

function pointOf(state: StageState): ResumePoint | undefined {
  const { set, index, song, page, view, beforeRequest } = state;
  const listed = set.songs[index];
  if (!listed || view !== 'song') return undefined;
  return {
    setlistId: set.setlist?.id,
    index,
    songId: listed.id,
    page: beforeRequest?.page ?? page,
    request: beforeRequest && { songId: song.id, page },
  };
}

/** Where a saved point is in today's library, following its song if the setlist was reordered. */
export function openingAt(library: Library, point: ResumePoint): Opening | undefined {
  const set = findSet(library, point);
  if (typeof set === 'string') return undefined;
  const ids = set.songs.map(({ id }) => id);
  const index = ids[point.index] === point.songId ? point.index : ids.indexOf(point.songId);
  if (index < 0) return undefined;
  const song = library.get('song', point.request?.songId);
  const request = song && point.request && { song, page: point.request.page };
  return { set, index, page: point.page, request };
}

export function isPointIn({ setlistId, songId }: SetAddress, point: ResumePoint): boolean {
  return point.setlistId === setlistId && (setlistId !== undefined || point.songId === songId);
}

/** "Low Tide, page 2 · Friday", or undefined if the place is gone. */
export function describePoint(library: Library, point: ResumePoint): string | undefined {
  const opening = openingAt(library, point);
  if (!opening) return undefined;
  const { set, index, request } = opening;
  const title = (request?.song ?? set.songs[index])?.title;
  const place = `${title}, page ${(request ?? opening).page + 1}`;
  return set.setlist ? `${place} · ${set.setlist.name}` : place;
}

/**
 * Saves the place soon after each change. The returned function is for a deliberate exit, after
 * which only a setlist that was left part-way is still worth offering.
 */
export function keepResumePoint(
  stage: Stage,
  save: (point: ResumePoint | undefined) => void,
): () => void {
  const saveSoon = debounce(() => save(pointOf(stage.state())), SAVE_DELAY_MS);
  let seen = stage.state();
  saveSoon();

  const unsubscribe = stage.subscribe(() => {
    const { song, page, view } = seen;
    seen = stage.state();
    if (seen.song !== song || seen.page !== page || seen.view !== view) saveSoon();
  });

  return () => {
    unsubscribe();
    saveSoon.cancel();
    const point = pointOf(stage.state());
    save(point?.setlistId && (point.index > 0 || point.page > 0) ? point : undefined);
  };
}

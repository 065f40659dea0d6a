/// <reference types="jest" />
import { openLibrary, type Library } from '@/lib/library/library';
import type { PedalAction } from '@/lib/pedal/pedalMap';
import { playTracks } from '@/lib/stage/playTracks';
import { createStage, type Stage } from '@/lib/stage/stage';
import { findSet } from '@/lib/stage/stageSet';
import { songReader } from '@/lib/stage/stageSong';
import type { StageSettings } from '@/lib/stage/stageState';

import { fakePlayer, type FakePlayer } from './fakePlayer';
import { memoryRecordStore } from './memoryRecordStore';
import { sampleLibrary, type LibraryOutline, type SampleIds } from './sampleLibrary';

export const LOAD_MS = 40;

const songs: LibraryOutline['songs'] = [
  {
    title: 'Cued',
    pages: ['One', '[Chorus]\n[G]Two', 'Three'],
    track: 'tone-25s.mp3',
    cuesMs: [10_000, 20_000],
  },
  { title: 'Uncued', pages: ['One', 'Two'], track: 'tone-8s.mp3' },
  { title: 'Short', pages: ['One'], track: 'tone-3s.mp3' },
  { title: 'Cut', pages: ['One', 'Two'], track: 'tone-8s.m4a', cuesMs: [1000, 2000, 3000] },
  { title: 'Lost', pages: ['One', 'Two'], track: 'tone-3s.m4a', trackMissing: true },
  { title: 'Acoustic', pages: ['One', 'Two'] },
  { title: 'Wordless', track: 'tone-25s.m4a' },
];

interface Gig {
  stage: Stage;
  library: Library;
  ids: SampleIds;
  /** Every player that was opened, in order. */
  players: FakePlayer[];
  /** Presses each switch in turn, with no time between. */
  pedal(...actions: PedalAction[]): Promise<void>;
  /** Such as "Cued 2/3 playing". */
  shown(): string;
  measure(stepCounts: number[]): void;
  close(): void;
}

/** A stage on a setlist of the songs above, with fake players. It needs Jest's fake timers. */
export async function openStage(
  titles: string[] | string,
  settings: Partial<StageSettings> = {},
): Promise<Gig> {
  const setlists = [{ name: 'Friday', songs: [titles].flat() }];
  const { changes, ids, tracksByHash } = sampleLibrary({ songs, setlists });
  const library = await openLibrary(memoryRecordStore(new Map()));
  await library.save(changes);

  const address = Array.isArray(titles)
    ? { setlistId: ids.setlists.Friday }
    : { songId: ids.songs[titles] };
  const set = findSet(library, address);
  if (typeof set === 'string') throw new Error(set);
  const defaults = { autoTurnEnabled: true, stageGuard: false, muted: false, isTwoSwitch: false };
  const stage = createStage(
    { set, index: 0, page: 0 },
    { ...defaults, ...settings },
    songReader(library),
  );

  const players: FakePlayer[] = [];
  const close = playTracks(stage, async ({ hash, durationMs = 0 }) => {
    await new Promise((resolve) => setTimeout(resolve, LOAD_MS));
    if (!tracksByHash.has(hash)) return null;
    const player = fakePlayer(durationMs);
    players.push(player);
    return player;
  });
  await jest.advanceTimersByTimeAsync(2 * LOAD_MS);

  return {
    stage,
    library,
    ids,
    players,
    close,
    async pedal(...actions) {
      for (const action of actions) {
        stage.press(action, 'foot');
        await jest.advanceTimersByTimeAsync(0);
      }
    },
    shown() {
      const { song, page, transport, view } = stage.state();
      return view === 'song' ? `${song.title} ${page + 1}/${song.pages.length} ${transport}` : view;
    },
    measure: (stepCounts) =>
      stage.dispatch({ type: 'measured', pages: stage.state().song.pages, stepCounts }),
  };
}

import { createTestLibrary, markAllSynced } from '@/dev/testing/createTestLibrary';
import { createMemoryTrackStore } from '@/dev/testing/memoryTrackStore';
import { cueProblems } from '@/lib/cues/cueRules';
import { pagesOf } from '@/lib/lyrics/pages';

import { saveDemoLibrary } from './saveDemoLibrary';

async function createTarget() {
  const { library } = await createTestLibrary({});
  const encodeTrack = async (samples) => Buffer.from(String(samples.length));
  return { library, trackStore: createMemoryTrackStore(), encodeTrack };
}

test('a second run changes no record', async () => {
  const target = await createTarget();
  await saveDemoLibrary(target);
  await markAllSynced(target.library);

  await saveDemoLibrary(target);

  expect(target.library.pending()).toEqual([]);
});

test('each track has one valid cue for each page turn', async () => {
  const target = await createTarget();
  const { library } = target;
  await saveDemoLibrary(target);

  expect(library.list('autoturn')).toHaveLength(10);
  for (const { songId, cuesMs } of library.list('autoturn')) {
    const song = library.get('song', songId);
    const pageCount = pagesOf(library.get('lyrics', song.lyricsId).body).length;
    const { durationMs } = library.get('audio', song.audioFileId);
    expect(cuesMs).toHaveLength(pageCount - 1);
    expect(cueProblems(cuesMs, { pageCount, durationMs })).toEqual([]);
  }
});

test('without an encoder, songs are saved with lyrics only', async () => {
  const target = await createTarget();

  await saveDemoLibrary({ ...target, encodeTrack: undefined });

  expect(target.library.list('lyrics')).toHaveLength(12);
  expect(target.library.list('audio')).toEqual([]);
});

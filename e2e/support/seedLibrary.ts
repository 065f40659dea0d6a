import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { trackPath } from '@/dev/fixtures/tracks';
import { memoryRecordStore } from '@/dev/testing/memoryRecordStore';
import { sampleLibrary, type LibraryOutline, type SampleIds } from '@/dev/testing/sampleLibrary';
import { openLibrary } from '@/lib/library/library';

declare const idbKeyval: typeof import('idb-keyval');

async function signedInBandId(page: Page): Promise<string> {
  const databases = await page.evaluate(() => indexedDB.databases());
  const ids = databases.flatMap(({ name }) => name?.match(/^footlines-records-(.+)/)?.[1] ?? []);
  if (ids[0] && ids.length === 1) return ids[0];
  throw new Error(`Seeding needs a browser that holds one band; this one holds ${ids.length}.`);
}

/** Adds songs and setlists to the signed-in band's storage, then reloads the page to show them. */
export async function seedLibrary(page: Page, outline: LibraryOutline): Promise<SampleIds> {
  const { changes, tracksByHash, ids } = sampleLibrary(outline);
  const rows = new Map<string, string>();
  const library = await openLibrary(memoryRecordStore(rows));
  await library.save(changes);

  const tracks = [...tracksByHash].map(([hash, track]) => ({
    hash,
    type: track.endsWith('.mp3') ? 'audio/mpeg' : 'audio/mp4',
    bytes: new Uint8Array(readFileSync(trackPath(track))),
  }));

  await page.addScriptTag({ path: require.resolve('idb-keyval/dist/umd.js') });
  await page.evaluate(
    async (seed) => {
      const { createStore, setMany } = idbKeyval;
      await setMany(seed.rows, createStore(`footlines-records-${seed.bandId}`, 'records'));
      await setMany(
        seed.tracks.map(({ hash, type, bytes }) => [hash, new Blob([bytes], { type })]),
        createStore(`footlines-tracks-${seed.bandId}`, 'tracks'),
      );
    },
    { bandId: await signedInBandId(page), rows: [...rows], tracks },
  );
  await page.reload();
  return ids;
}

import { gzipSync } from 'node:zlib';

import { webPageLimits } from '@shared/webPageProtocol';

import { runningEmulator } from '@/dev/emulator';
import { createSongPage, LYRICS_TEXT } from '@/dev/fixtures/webPages';
import { connectDatabase } from '@/dev/testing/database';
import { respondWith, respondWithStatus, startMockLyricsSite } from '@/dev/testing/mockLyricsSite';
import { TestDevice } from '@/dev/testing/testDevice';
import { getSelectedText } from '@/lib/import/web/lineSelection';
import { getWebImportMessage } from '@/lib/import/web/webImportError';

const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: anonKey } = runningEmulator();
const sql = connectDatabase();
let site, device;

beforeAll(async () => {
  site = await startMockLyricsSite({
    '/song': respondWith(createSongPage()),
    '/moved': respondWithStatus(301, { Location: '/song' }),
    '/legacy': respondWith(
      Buffer.from('caf\xE9\x92s', 'latin1'),
      'text/html; charset=windows-1252',
    ),
    '/members': respondWithStatus(401),
    '/score.pdf': respondWith('%PDF', 'application/pdf'),
    '/dropped': (response) => response.destroy(),
    '/compressed': (response) =>
      response
        .writeHead(200, { 'Content-Type': 'text/html', 'Content-Encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(webPageLimits.sizeBytes + 1))),
  });
});
beforeEach(async () => {
  ({ device } = await TestDevice.createBand());
  site.requestedPaths.length = 0;
});
afterAll(() => Promise.all([site.close(), sql.end()]));

const fetchPage = (path) =>
  device.store.callServer((band, api) =>
    api.fetchWebPage(band, { url: `http://${site.host}${path}` }),
  );

test('returns the lyrics of a page behind a redirect', async () => {
  const { text, lyricLineIndexes } = await fetchPage('/moved');
  expect(getSelectedText(text.split('\n'), lyricLineIndexes)).toBe(LYRICS_TEXT);
});

test('decodes the declared charset', async () => {
  expect((await fetchPage('/legacy')).text).toBe('café’s');
});

test.each([
  ['/members', 'siteRefused'],
  ['/score.pdf', 'notText'],
  ['/dropped', 'unreachable'],
  ['/compressed', 'tooLarge'],
])('reports %s as %s', async (path, code) => {
  await expect(fetchPage(path)).rejects.toMatchObject({ code });
});

test('rejects the anon key without requesting the page', async () => {
  const response = await fetch(`${url}/functions/v1/fetch-lyrics`, {
    method: 'POST',
    headers: { apikey: anonKey, Authorization: `Bearer ${anonKey}` },
    body: JSON.stringify({ url: `http://${site.host}/song` }),
  });
  expect(response.status).toBe(401);
  expect(site.requestedPaths).toEqual([]);
});

test('rejects an ended session without requesting the page', async () => {
  await sql`delete from auth.sessions where user_id = ${device.store.requireAccount().id}`;
  expect(await fetchPage('/song').catch(getWebImportMessage)).toMatch('To import, sign in again');
  expect(site.requestedPaths).toEqual([]);
});

test('concurrent requests cannot exceed the rate limit', async () => {
  await sql`
    insert into private.page_fetch_windows (band_id, request_count)
    select ${device.store.requireAccount().id}, page_fetch_limit - 2 from private.settings`;

  const results = await Promise.allSettled([1, 2, 3, 4].map(() => fetchPage('/song')));

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'rateLimited',
    'rateLimited',
  ]);
  expect(site.requestedPaths).toHaveLength(2);
});

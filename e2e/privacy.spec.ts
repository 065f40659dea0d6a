import { test } from '@playwright/test';

import { runningEmulator } from '@/dev/emulator';
import { newTestLogin } from '@/dev/logins';
import { readDirectoryFiles } from '@/dev/site/readDirectoryFiles';

import { createBand, expect, seedLibrary } from './support';
import { lyricsText, typePages } from './support/lyricsEditor';
import { signOut } from './support/signIn';
import { button, expectPlace, press } from './support/stage';

// Derived from the route files, so that a new screen is covered automatically.
const ROUTES = readDirectoryFiles('app/(band)')
  .map(({ path }) => `/${path.replace(/\(\w+\)\/|(index)?\.tsx$/g, '').replace('[id]', 'new')}`)
  .filter((route) => !route.endsWith('_layout'));

test('on every screen, the app contacts only its host and Supabase', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const origins = new Set();
  const recordOrigin = (url) => /^(http|ws)/.test(url) && origins.add(new URL(url).origin);
  context.on('request', (request) => recordOrigin(request.url()));
  page.on('websocket', (socket) => recordOrigin(socket.url()));
  // A request that the page's policy stopped counts too.
  const policyViolations = [];
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });

  await createBand(page, newTestLogin());
  const { songs } = await seedLibrary(page, {
    songs: [
      { title: 'Low Tide', pages: ['One', 'Two'], track: 'tone-25s.mp3', cuesMs: [500] },
      { title: 'Red Kite' },
    ],
    setlists: [{ name: 'Friday', songs: ['Low Tide'] }],
  });

  expect(ROUTES).toEqual(expect.arrayContaining(['/', '/songs', '/setlist/new']));
  for (const route of ROUTES) {
    await page.goto(route);
    await expect(page.getByRole('button').first()).toBeVisible();
  }

  await page.goto(`/lyrics/new?song=${songs['Red Kite']}`);
  await typePages(page, ['From https://lyrics.invalid/kite ', 'And away']);
  await lyricsText(page).evaluate((text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', '<p>Pasted<img src="https://lyrics.invalid/a.png"></p>');
    clipboardData.setData('text/plain', 'Pasted');
    text.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await expect(lyricsText(page)).toContainText('Pasted');
  await button(page, 'Save').click();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();

  await page.goto(`/perform?song=${songs['Low Tide']}`);
  await expectPlace(page, 'Low Tide', '1/2');
  await press(page, 'Enter');
  await expectPlace(page, 'Low Tide', '2/2');
  await press(page, 'Enter');
  await button(page, 'Exit').click();
  await signOut(page);

  expect(origins).toEqual(new Set([baseURL, runningEmulator().EXPO_PUBLIC_SUPABASE_URL]));
  expect(policyViolations).toEqual([]);
});

test('the content security policy blocks a request to another host', async ({ page, context }) => {
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await context.route('https://elsewhere.invalid/**', (route) => route.fulfill());
  await page.goto('/sign-in');

  await page.evaluate(() => {
    new Image().src = 'https://elsewhere.invalid/pixel.png';
    navigator.sendBeacon('https://elsewhere.invalid/beacon');
  });

  await expect
    .poll(() => consoleMessages.join('\n'))
    .toMatch(/pixel\.png.*Content Security Policy/);
  await expect.poll(() => consoleMessages.join('\n')).toMatch(/beacon.*Content Security Policy/);
});

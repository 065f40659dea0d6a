import { test as signedOutTest } from '@playwright/test';

import { chromiumOptions } from '@/dev/chromium';

import { expect, seedLibrary, test as bandTest, trackPath } from './support';
import { faults, test } from './support/host';
import { lyricsText } from './support/lyricsEditor';
import { signOut, submitLogin } from './support/signIn';
import { attachTrack } from './support/songEditor';
import { button, expectPlace, press } from './support/stage';

const lowTide = {
  title: 'Low Tide',
  pages: ['Mud and moon', 'Boats asleep'],
  track: 'tone-25s.mp3',
  cuesMs: [500],
};

test('any address opens with no network, a captive portal or a hanging network', async ({
  page,
  context,
  host,
}) => {
  const ids = await seedLibrary(page, { songs: [lowTide] });
  const requestedPaths = [];
  await context.route(/\/(auth|rest|storage|functions)\/v1\//, () => {});

  for (const name of ['noNetwork', 'captivePortal', 'hanging']) {
    await test.step(name, async () => {
      await context.setOffline(name === 'noNetwork');
      host.injectFault((request, response) => {
        requestedPaths.push(request.url);
        faults[name](request, response);
      });
      await page.goto(`/lyrics/${ids.lyrics['Low Tide']}`);
      await expect(lyricsText(page)).toContainText('Boats asleep');
      await page.goto(`/perform?song=${ids.songs['Low Tide']}`);
      await expectPlace(page, 'Low Tide', '1/2');
    });
  }
  await press(page, 'Enter');
  await expectPlace(page, 'Low Tide', '2/2');

  // So the network cannot slow a start: the browser only looks for an update, in the background.
  expect(requestedPaths.filter((path) => path !== '/sw.js')).toEqual([]);
});

test('signing in needs nothing from the host, and nothing from Supabase is cached', async ({
  page,
  host,
  login,
}) => {
  host.injectFault(faults.noNetwork);
  await page.reload();
  await signOut(page);
  const tokenResponse = page.waitForResponse('**/auth/v1/token*');
  await submitLogin(page, login);
  expect((await tokenResponse).fromServiceWorker()).toBe(false);
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();

  const cachedOrigins = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return [...new Set(requests.flat().map(({ url }) => new URL(url).origin))];
  });
  expect(cachedOrigins).toEqual([host.url]);
});

test('a development server on the same port is not hidden by the stored app', async ({
  page,
  host,
}) => {
  host.injectFault(faults.developmentServer);
  await page.reload({ waitUntil: 'commit' });
  await expect(page).toHaveTitle('%WEB_TITLE%', { timeout: 30_000 });
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});

bandTest('the browser is asked, once, to keep what the band saves', async ({ page }) => {
  const requests = await page.evaluateHandle(() => {
    const calls = [];
    navigator.storage.persist = async () => !calls.push('persist');
    return calls;
  });
  for (const title of ['Lyrics only', 'With a track']) {
    await button(page, 'New').click();
    await page.getByRole('button', { name: /^New song/ }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    if (title === 'With a track') await attachTrack(page, trackPath('tone-3s.mp3'));
    await button(page, 'Save').click();
    await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
    expect(await requests.jsonValue()).toHaveLength(1);
  }
});

signedOutTest('Chromium can install the app', async ({ playwright, baseURL }) => {
  // The usual test window is a private one, where nothing can be installed.
  const profile = await playwright.chromium.launchPersistentContext('', chromiumOptions());
  try {
    const page = await profile.newPage();
    const chromium = await profile.newCDPSession(page);
    const getInstallabilityErrors = async () =>
      (await chromium.send('Page.getInstallabilityErrors')).installabilityErrors;

    await page.goto(`${baseURL}/icons/icon-192.png`);
    expect(await getInstallabilityErrors()).not.toEqual([]);
    await page.goto(`${baseURL}/sign-in`);
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await getInstallabilityErrors()).toEqual([]);

    const { display, icons } = JSON.parse((await chromium.send('Page.getAppManifest')).data);
    expect(display).toBe('standalone');
    expect(icons).toContainEqual(expect.objectContaining({ purpose: 'maskable' }));
    const appleIcon = await page.locator('link[rel=apple-touch-icon]').getAttribute('href');
    for (const { src, sizes } of [...icons, { src: appleIcon, sizes: '180x180' }]) {
      const actualSize = await page.evaluate(async (url) => {
        const { width, height } = await createImageBitmap(await (await fetch(url)).blob());
        return `${width}x${height}`;
      }, src);
      expect(actualSize).toBe(sizes);
    }
  } finally {
    await profile.close();
  }
});

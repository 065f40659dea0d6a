import { expect, seedLibrary } from './support';
import { expectNoViolations } from './support/axe';
import { faults, test } from './support/host';
import { signOut, submitLogin } from './support/signIn';
import { button, expectPlace, press } from './support/stage';

const lowTide = { title: 'Low Tide', pages: ['One', 'Two', 'Three'], track: 'tone-25s.mp3' };

const locateUpdateBanner = (page) => page.getByRole('button', { name: /^Update ready/ });
const locateUpdatedScripts = (page) => page.locator('script[src$=".next.js"]');
const locateTitleField = (page) => page.getByRole('textbox', { name: 'Title' });

/** Triggers an update check and returns the resulting state of the new worker. */
const downloadUpdate = (page) =>
  page.evaluate(async () => {
    const { installing, waiting } = await (await navigator.serviceWorker.ready).update();
    if (installing) await new Promise((resolve) => (installing.onstatechange = resolve));
    return (installing ?? waiting)?.state;
  });

async function openFromHome(page, title) {
  await page.getByText('Start Playback').click();
  await page.getByTestId('song-list').getByText(title).click();
  await expectPlace(page, title, '1/3');
}

async function expectUpdated(page) {
  await expect(locateUpdatedScripts(page).first()).toBeAttached({ timeout: 30_000 });
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
  await expect(locateUpdateBanner(page)).toBeHidden();
}

test('an update waits for a song and an unsaved edit in other tabs', async ({
  page,
  context,
  host,
}) => {
  const { songs } = await seedLibrary(page, { songs: [lowTide] });
  const editor = await context.newPage();
  await editor.goto('/song/new');
  await locateTitleField(editor).fill('Half written');
  const stage = await context.newPage();
  await stage.goto(`/perform?song=${songs['Low Tide']}`);
  await expectPlace(stage, 'Low Tide', '1/3');
  await press(stage, 'PageDown');
  const reloads = [];
  for (const tab of [page, editor, stage]) tab.on('load', () => reloads.push(tab.url()));

  host.publishUpdate();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await locateUpdateBanner(page).click();
  await expect(locateUpdateBanner(page)).toContainText('open in another tab or window');
  await expectNoViolations(page, 'Update notice');

  await press(stage, 'PageDown');
  await expectPlace(stage, 'Low Tide', '3/3');
  await expect(locateUpdateBanner(stage)).toBeHidden();
  await expect(locateTitleField(editor)).toHaveValue('Half written');
  await button(editor, 'Save').click();
  await expect(editor.getByTestId('setlist-toolbar')).toBeVisible();
  expect(reloads).toEqual([]);

  await Promise.all([stage.close(), editor.close()]);
  await locateUpdateBanner(page).click();
  await expectUpdated(page);
  await page.getByText('Start Playback').click();
  await expect(page.getByTestId('song-list')).toContainText(/Half written.*Low Tide/);
  expect(await page.evaluate(() => caches.keys())).toHaveLength(1);
});

test('an update that activates after a song has started does not reload it', async ({
  page,
  host,
}) => {
  await seedLibrary(page, { songs: [lowTide] });
  host.publishUpdate();
  await expect.poll(() => downloadUpdate(page)).toBe('installed');
  const slowRequest = await page.evaluateHandle(async () => {
    const { waiting } = await navigator.serviceWorker.ready;
    const post = waiting.postMessage.bind(waiting);
    const request = {};
    waiting.postMessage = (...message) => (request.deliver = () => post(...message));
    return Object.assign(request, { waiting });
  });
  await locateUpdateBanner(page).click();
  await openFromHome(page, 'Low Tide');
  await press(page, 'Enter');
  // A reload would have to ask first, as a track is playing. Let it, so that it would be seen.
  page.on('dialog', (dialog) => dialog.accept());

  await slowRequest.evaluate(({ deliver }) => deliver());
  await page.waitForFunction(({ waiting }) => waiting.state === 'activated', slowRequest);
  await press(page, 'PageDown');
  await expectPlace(page, 'Low Tide', '2/3');
  await press(page, 'Enter');
  await expect(locateUpdatedScripts(page)).toHaveCount(0);

  await button(page, 'Exit').click();
  await button(page, 'Home').click();
  await locateUpdateBanner(page).click();
  await expectUpdated(page);
});

test('the old version works, lazy code included, until the app is closed', async ({
  page,
  host,
  login,
}) => {
  host.publishUpdate();
  await expect.poll(() => downloadUpdate(page)).toBe('installed');
  await page.reload();
  await expect(locateUpdateBanner(page)).toBeVisible();
  await signOut(page);
  await submitLogin(page, login);
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
  await expect(locateUpdatedScripts(page)).toHaveCount(0);

  host.injectFault(faults.noNetwork);
  await expect(async () => {
    await page.goto('about:blank');
    await page.goto('/');
    expect(await locateUpdatedScripts(page).count()).toBeGreaterThan(0);
  }).toPass({ timeout: 40_000 });
  await expectUpdated(page);
});

test('a page served in place of a file is never stored as the app', async ({ page, host }) => {
  host.injectFault(faults.indexFallback, /\.next\.js$/);
  host.publishUpdate();
  await expect.poll(() => downloadUpdate(page)).toBe('redundant');
  host.injectFault(faults.captivePortal, /^\/index\.html/);
  await expect.poll(() => downloadUpdate(page)).toBe('redundant');

  await page.reload();
  await expect(page.getByTestId('setlist-toolbar')).toBeVisible();
  await expect(locateUpdateBanner(page)).toBeHidden();

  host.clearFault();
  await expect.poll(() => downloadUpdate(page)).toBe('installed');
  await locateUpdateBanner(page).click();
  await expectUpdated(page);
});

test('a restart after a crash activates the waiting update', async ({ page, host }) => {
  await seedLibrary(page, { songs: [lowTide] });
  host.publishUpdate();
  await expect.poll(() => downloadUpdate(page)).toBe('installed');
  await page.getByText('Start Playback').click();
  // Performance sets the browser's own colour as it opens.
  await page.locator('meta[name=theme-color]').evaluate((meta) => (meta.setAttribute = null));
  await page.getByTestId('song-list').getByText('Low Tide').click();
  await button(page, 'Restart Footlines').click();
  await expect(locateUpdatedScripts(page).first()).toBeAttached({ timeout: 30_000 });
});

import type { AddressInfo } from 'node:net';

import { chromium, expect, type Browser, type Page } from '@playwright/test';

import { colors } from '@/constants/colors';
import { getButton } from '@/e2e/support/account';
import { lyricsText } from '@/e2e/support/lyricsEditor';
import { submitLogin } from '@/e2e/support/signIn';
import { button } from '@/e2e/support/stage';
import { pressSyncNow } from '@/e2e/support/sync';

import { chromiumOptions, installChromiumIfMissing } from './chromium';
import { hasFfmpeg } from './demo/encodeTrack';
import { seedDemoBand } from './demo/seedDemoBand';
import { startEmulator } from './emulator';
import { exportSite, TEST_SITE } from './exportApp';
import { DEMO_LOGIN } from './logins';
import { script, ScriptFailure, step } from './script';
import { serveSite } from './serveSite';

const OUTPUT_DIRECTORY = 'docs/images';
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };
const DEVICE_SCALE_FACTOR = 1.5;
const PHONE_GAP = 28;
const TRANSITION_MS = 1000;
const SETLIST_NAME = 'The Corn Exchange';

async function captureScreen(page: Page, path?: string): Promise<Buffer> {
  // Clears the hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_MS);
  return page.screenshot({ path });
}

async function signInAndSync(page: Page): Promise<void> {
  await page.goto('/');
  await submitLogin(page, DEMO_LOGIN);
  await button(page, 'Dismiss the invitation').click();
  await getButton(page, 'Get your band’s songs').click();
  await pressSyncNow(page);
}

/** Returns Performance, Home, the Song list and the Setlist editor. */
async function capturePhoneScreens(page: Page): Promise<Buffer[]> {
  await page.goto('/songs');
  await page.getByText('Porch Light').waitFor();
  const songList = await captureScreen(page);

  await page.goto('/edit-setlists');
  await page.getByText(SETLIST_NAME).click();
  await page.getByText('Ready on this device').waitFor();
  const setlistEditor = await captureScreen(page);

  await page.goto('/setlists');
  await page.getByText(SETLIST_NAME).click();
  await button(page, 'Jump list').click();
  await page.getByRole('dialog').getByText('Kitchen Radio').click();
  await page.getByTestId('stage-title').click();
  await expect(page.getByTestId('page-indicator')).toHaveText('2/4', { timeout: 60_000 });
  await page.getByText(/^Turns in 0:0/).waitFor();
  const stage = await captureScreen(page);

  await button(page, 'Stop Kitchen Radio').click();
  await button(page, 'Exit').click();
  await page.goto('/');
  await button(page, 'Forget this place').click();
  return [stage, await captureScreen(page), songList, setlistEditor];
}

async function saveMontage(browser: Browser, screens: Buffer[], path: string): Promise<void> {
  const page = await browser.newPage();
  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`
    <!doctype html>
    <style>
      body { margin: 0; width: max-content; display: flex; gap: ${PHONE_GAP}px;
        padding: ${PHONE_GAP}px; background: ${colors.crimsonDeep}; }
      img { width: ${PHONE.width}px; border-radius: 24px; }
    </style>
    ${images.join('')}`);
  await page.locator('body').screenshot({ path });
}

async function saveLyricsEditor(page: Page, path: string): Promise<void> {
  await page.setViewportSize(DESKTOP);
  await page.goto('/files?tab=lyrics');
  await button(page, 'Edit Porch Light').click();
  await lyricsText(page).getByText('Let the moths come round').first().click();
  await expect(page.getByTestId('page-indicator')).toHaveText('2/5');
  await captureScreen(page, path);
}

script(async () => {
  if (!hasFfmpeg()) throw new ScriptFailure('The demo band’s tracks need ffmpeg on PATH.');
  installChromiumIfMissing();
  const settings = startEmulator();
  await seedDemoBand(DEMO_LOGIN);
  step('Web build', () => exportSite(TEST_SITE, settings));

  const browser = await chromium.launch(chromiumOptions());
  const server = await serveSite(TEST_SITE, 0);
  try {
    const page = await browser.newPage({
      baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      viewport: PHONE,
      deviceScaleFactor: DEVICE_SCALE_FACTOR,
      locale: 'en-GB',
      serviceWorkers: 'block',
    });
    await signInAndSync(page);
    await saveMontage(browser, await capturePhoneScreens(page), `${OUTPUT_DIRECTORY}/phones.png`);
    await saveLyricsEditor(page, `${OUTPUT_DIRECTORY}/lyrics-editor.png`);
  } finally {
    await browser.close();
    server.close();
  }
  console.log(`\nThe screenshots are in ${OUTPUT_DIRECTORY}/.`);
});

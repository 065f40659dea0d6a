import { test as signedOutTest } from '@playwright/test';

import { getSongFilePath } from '@/dev/fixtures/songFiles';

import { seedLibrary, trackPath } from './support';
import {
  getButton,
  getRecoveryCode,
  submitPassword,
  submitPasswordChange,
  test,
} from './support/account';
import { expectNoDialogViolations, expectNoViolations } from './support/axe';
import { dragFiles } from './support/dropFiles';
import { chooseImportFiles } from './support/importFiles';
import { lyricsText } from './support/lyricsEditor';
import { startImport } from './support/package';
import { button } from './support/stage';
import { pressSyncNow, syncPages } from './support/sync';

const library = {
  songs: [
    {
      title: 'Anchor',
      artist: 'The Tides',
      pages: ['Lamps along the pier', 'Ropes across the bow'],
      track: 'tone-8s.mp3',
      cuesMs: [2000],
    },
    { title: 'Beacon' },
    ...Array.from({ length: 12 }, (_, index) => ({ title: `Take ${index + 1}`, pages: ['La'] })),
  ],
  setlists: [{ name: 'Friday', gigDate: '2030-05-17', songs: ['Anchor', 'Beacon', 'Take 1'] }],
};

const webPage = {
  url: 'https://lyrics.invalid/song',
  text: 'Menu\n\nLa la',
  lyricLineIndexes: [2],
};

/** Loads `url`, waits until `loadedText` is visible, and scans the screen. */
async function expectNoRouteViolations(page, url, loadedText) {
  await page.goto(url);
  await page.getByRole('main').getByText(loadedText).filter({ visible: true }).first().waitFor();
  await expectNoViolations(page, url);
}

for (const [layout, viewport] of [
  ['phone', { width: 390, height: 844 }],
  ['desktop', { width: 1440, height: 900 }],
]) {
  test.describe(`axe, ${layout} layout`, () => {
    test.use({ viewport });

    signedOutTest('signed-out screens', async ({ page }) => {
      for (const url of ['/sign-in', '/create-account', '/recover']) {
        await expectNoRouteViolations(page, url, 'One login for the band');
      }
    });

    test('tabs', async ({ page }) => {
      await seedLibrary(page, library);
      await page.getByTestId('setlist-toolbar').waitFor();
      await expectNoViolations(page, 'Home');
      await expectNoDialogViolations(button(page, 'New'));
      for (const [tabName, rowName] of [
        ['Songs', 'Anchor'],
        ['Setlists', 'Friday'],
        ['Files', 'Anchor'],
      ]) {
        await button(page.getByRole('navigation'), tabName).click();
        await getButton(page, rowName).first().waitFor();
        await expectNoViolations(page, tabName);
      }
    });

    test('Performance', async ({ page }) => {
      const ids = await seedLibrary(page, library);
      await expectNoRouteViolations(page, `/perform?setlist=${ids.setlists.Friday}`, 'Anchor');
      await expectNoDialogViolations(button(page, 'Jump list'));
      await expectNoDialogViolations(button(page, 'Stage settings'));
    });

    test('editors', async ({ page }) => {
      const ids = await seedLibrary(page, library);
      await expectNoRouteViolations(page, `/setlist/${ids.setlists.Friday}`, 'Anchor');
      await expectNoRouteViolations(page, `/song/${ids.songs.Anchor}`, 'Edit lyrics');
      await expectNoRouteViolations(page, `/auto-turn/${ids.autoTurns.Anchor}`, 'Shift all');
      await page.goto(`/lyrics/${ids.lyrics.Anchor}`);
      await lyricsText(page).getByText('Lamps along the pier').waitFor();
      await button(page, 'Colour').click();
      await expectNoViolations(page, 'Lyrics editor');
    });

    test('Pedal Setup', async ({ page }) => {
      await expectNoRouteViolations(page, '/pedal', 'Set up my pedal');
    });
  });
}

test.describe('axe, remaining screens and sheets', () => {
  test('Band', async ({ page, login }) => {
    await expectNoRouteViolations(page, '/band', 'Change password');
    for (const rowTitle of [
      'Change password',
      'New recovery code',
      'Sign out other devices',
      'Sign out this device',
      'Songs from a deleted account',
      'Delete the account',
    ]) {
      await expectNoDialogViolations(getButton(page, rowTitle));
    }
    await getButton(page, 'New recovery code').click();
    await submitPassword(page, login.password);
    await getRecoveryCode(page.getByRole('dialog')).waitFor();
    await expectNoViolations(page, 'Your new recovery code');
  });

  test('Password changed', async ({ page, login }) => {
    const sheet = await submitPasswordChange(page, login.password);
    await getRecoveryCode(sheet).waitFor();
    await expectNoViolations(page, 'Password changed');
  });

  test('Password changed, without a new recovery code', async ({ page, login }) => {
    await page.route(/issue_recovery_code|sign_out_other_devices/, (route) => route.abort());
    await submitPasswordChange(page, login.password);
    await button(page, 'Done').waitFor();
    await expectNoViolations(page, 'Password changed');
    await button(page, 'Done').click();
    await getButton(page, 'Get a recovery code').waitFor();
    await expectNoViolations(page, 'Recovery code notice');
  });

  test('pedal sheets', async ({ page }) => {
    await getButton(page, 'Pedal Setup Default keys').click();
    await expectNoDialogViolations(button(page, 'Set up my pedal'));
    await expectNoDialogViolations(getButton(page, 'Next: Page Down'));
  });

  test('setlist sheets', async ({ page }) => {
    await seedLibrary(page, library);
    await expectNoRouteViolations(page, '/edit-setlists', 'Friday');
    await getButton(page, /^Friday/).click();
    await expectNoDialogViolations(button(page, 'Add songs'));
    await expectNoDialogViolations(getButton(page, 'to fix before the gig'));
    await page.getByTestId('setlist-song').first().click();
    await expectNoViolations(page, 'Selected song');
    await button(page, 'Remove').click();
    await expectNoDialogViolations(button(page, 'Back'));
  });

  test('song and auto-turn sheets', async ({ page }) => {
    const ids = await seedLibrary(page, library);
    await page.goto(`/song/${ids.songs.Beacon}`);
    await expectNoDialogViolations(button(page, 'Choose existing'));
    await expectNoDialogViolations(button(page, 'Choose uploaded'));
    await page.goto(`/auto-turn/${ids.autoTurns.Anchor}`);
    await expectNoDialogViolations(button(page, 'Shift all'));
    await expectNoRouteViolations(page, '/auto-turn/new', 'Anchor');
  });

  test('lyrics sheets', async ({ page }) => {
    await page.goto('/lyrics/new');
    await expectNoDialogViolations(button(page, 'Import from web'));
    await page.route('**/fetch-lyrics', (route) => route.fulfill({ json: webPage }));
    await button(page, 'Import from web').click();
    await page.getByLabel('Web address').fill(webPage.url);
    await page.keyboard.press('Enter');
    await getButton(page, /^Insert/).waitFor();
    await expectNoViolations(page, 'Trim the lyrics');
    await getButton(page, /^Insert/).click();
    await button(page, 'Preview').click();
    await expectNoViolations(page, 'Preview');
  });

  test('File Manager sheets and Recently deleted', async ({ page }) => {
    await seedLibrary(page, library);
    await button(page, 'Files').click();
    await button(page, 'Actions for Anchor').click();
    await expectNoViolations(page, 'Actions');
    await expectNoDialogViolations(button(page, 'Rename'));
    await button(page, 'Actions for Anchor').click();
    await button(page, 'Delete').click();
    await expectNoViolations(page, 'Delete');
    await button(page.getByRole('alertdialog'), 'Delete').click();
    await button(page, 'Recently deleted').click();
    await button(page, 'Restore Anchor').waitFor();
    await expectNoViolations(page, 'Recently deleted');
  });

  test('Import package', async ({ page }) => {
    await button(page, 'Files').click();
    const dialog = await startImport(page, Buffer.from('not a zip file'));
    await dialog.getByRole('alert').waitFor();
    await expectNoViolations(page, 'Import package');
  });

  test('Import files', async ({ page }) => {
    await expectNoRouteViolations(page, '/import', 'Choose files');
    const dropFiles = await dragFiles(getButton(page, 'Choose files'), [
      { name: 'Low Tide.txt', buffer: Buffer.from('Row me home') },
    ]);
    await page.getByText('Drop to add').waitFor();
    await expectNoViolations(page, 'Drop overlay');
    await dropFiles();
    await getButton(page, /^Low Tide/).waitFor();
    await chooseImportFiles(page, [getSongFilePath('lrc'), trackPath('tone-8s.mp3')]);
    await expectNoDialogViolations(getButton(page, /^Night Ferry/));
    await expectNoViolations(page, 'Import preview');
    for (const [rowName, openerName, sheetTitle] of [
      [/^Night Ferry/, 'Change the track', 'Choose a track'],
      ['tone-8s.mp3', 'Choose the song', 'Add the track to'],
    ]) {
      await getButton(page, rowName).click();
      await getButton(page, openerName).click();
      await page.getByRole('dialog', { name: sheetTitle }).waitFor();
      await expectNoViolations(page, sheetTitle);
      await page.keyboard.press('Escape');
      await button(page, 'Done').click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    }
    await button(page, 'Import').click();
    await button(page, 'Show songs').waitFor();
    await expectNoViolations(page, 'Import results');
  });

  test('Sync and Media', async ({ page }) => {
    await seedLibrary(page, library);
    await expectNoRouteViolations(page, '/sync', 'Sync now');
    await pressSyncNow(page);
    await expectNoViolations(page, 'Sync results');
    await expectNoDialogViolations(getButton(page, /^Show all/));
    await expectNoDialogViolations(getButton(page, 'Download package'));
    await expectNoRouteViolations(page, '/media', 'tone-8s.mp3');
    await expectNoDialogViolations(button(page, 'Delete tone-8s.mp3'));
  });

  test('sync conflict', async ({ page, secondDevice }) => {
    const ids = await seedLibrary(page, { songs: [{ title: 'Anchor' }] });
    await syncPages(page, secondDevice);
    for (const [device, artist] of [
      [page, 'The Tides'],
      [secondDevice, 'The Gulls'],
    ]) {
      await device.goto(`/song/${ids.songs.Anchor}`);
      await device.getByLabel('Artist').fill(artist);
      await button(device, 'Save').click();
      await device.waitForURL('/');
    }
    await syncPages(secondDevice, page);
    await expectNoViolations(page, 'Sync conflict');
    // A short viewport makes the sheet scroll, and its content has no control to focus.
    await page.setViewportSize({ width: 568, height: 280 });
    await expectNoDialogViolations(getButton(page, 'Compare: Anchor'));
  });

  test('Page not found', async ({ page }) => {
    await page.goto('/no/such/page');
    await page.getByRole('heading').first().waitFor();
    await expectNoViolations(page, 'Page not found');
  });
});

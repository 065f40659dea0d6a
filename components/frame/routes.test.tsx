import { flushUpdates, listTreeProblems, renderApp, seedBand } from '@/dev/testing/nativeApp';

import { readdirSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions } from 'react-native';

import { press } from '@/dev/testing/nativeKeys';
import { sampleLibrary } from '@/dev/testing/sampleLibrary';
import { overlayStack } from '@/services/overlayStack';

const { changes, ids } = sampleLibrary({
  songs: [
    { title: 'Anchor', pages: ['One', 'Two'], track: 'tone-3s.mp3', cuesMs: [500] },
    { title: 'Beacon' },
  ],
  setlists: [{ name: 'Friday', songs: ['Anchor', 'Beacon'] }],
});
const performUrl = `/perform?setlist=${ids.setlists.Friday}`;
const setlistUrl = `/setlist/${ids.setlists.Friday}`;
const songUrl = `/song/${ids.songs.Anchor}`;
const autoTurnUrl = `/auto-turn/${ids.autoTurns.Anchor}`;

/** Each route's URL, and a text that its screen shows. */
const routesByFile = {
  '(auth)/create-account': ['/create-account', 'Back to sign-in'],
  '(auth)/recover': ['/recover', 'Set password and sign in'],
  '(auth)/sign-in': ['/sign-in', 'Use a recovery code'],
  '(band)/(tabs)/files': ['/files', 'Import package (.zip)'],
  '(band)/(tabs)/index': ['/', 'The Ferries'],
  '(band)/(tabs)/setlists': ['/setlists', 'Friday'],
  '(band)/(tabs)/songs': ['/songs', 'Beacon'],
  '(band)/auto-turn/[id]': [autoTurnUrl, 'Shift all'],
  '(band)/band': ['/band', 'Change password'],
  '(band)/edit-setlists': ['/edit-setlists', 'Friday'],
  '(band)/import': ['/import', 'Import files'],
  '(band)/lyrics/[id]': [`/lyrics/${ids.lyrics.Anchor}`, 'Anchor · Lyrics'],
  '(band)/media': ['/media', 'Manage Account Media'],
  '(band)/pedal': ['/pedal', 'Key mapping'],
  '(band)/perform': [performUrl, '1/2'],
  '(band)/recently-deleted': ['/recently-deleted', 'Recently deleted'],
  '(band)/setlist/[id]': [setlistUrl, 'Gig date'],
  '(band)/song/[id]': [songUrl, 'Backing track'],
  '(band)/sync': ['/sync', 'Sync now'],
  '+not-found': ['/nowhere', 'Go to Home'],
};

const phoneWindow = { width: 390, height: 844, scale: 3, fontScale: 1 };
const tabletWindow = { width: 1194, height: 834, scale: 2, fontScale: 2 };

let backListeners;

/** Calls the newest listener first and stops at one that returns true, as Android does. */
async function pressSystemBack() {
  act(() => void backListeners.findLast((listener) => listener()));
  await flushUpdates();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

beforeEach(async () => {
  await AsyncStorage.clear();
  Dimensions.set({ window: phoneWindow });
  jest.spyOn(console, 'error').mockClear();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

test('every file in app/ has an entry in routesByFile', () => {
  const routeFiles = readdirSync('app', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));
  expect(routeFiles.sort()).toEqual(Object.keys(routesByFile).sort());
});

test.each(Object.entries(routesByFile))(
  '%s renders on a phone and on a tablet',
  async (file, [url, expectedText]) => {
    if (!file.startsWith('(auth)')) await seedBand(changes);
    await renderApp(url);
    for (const window of [phoneWindow, tabletWindow]) {
      act(() => Dimensions.set({ window }));
      await flushUpdates();
      expect(screen.queryAllByText(expectedText)).not.toHaveLength(0);
      expect(listTreeProblems()).toEqual([]);
    }
    expect(console.error).not.toHaveBeenCalled();
  },
);

describe('in a signed-in band', () => {
  beforeEach(() => seedBand(changes));

  test.each([
    ['New', '/songs'],
    ['Actions for Anchor', '/files'],
    [/^Gig check for Friday/, '/setlists'],
    [/^Change password/, '/band'],
    ['Set up my pedal', '/pedal'],
    [/^Next: /, '/pedal'],
    ['Download package (.zip)', '/sync'],
    ['Jump list', performUrl],
    ['Stage settings', performUrl],
    ['Add songs', setlistUrl],
    ['Shift all', autoTurnUrl],
  ])('Back closes the sheet opened by %s and stays on the screen', async (buttonName, url) => {
    const app = await renderApp(url);
    const expectedPathname = app.getPathname();
    await pressButton(buttonName);
    expect(overlayStack.isEmpty()).toBe(false);
    expect(listTreeProblems()).toEqual([]);
    await pressSystemBack();
    expect(overlayStack.isEmpty()).toBe(true);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('Back asks before discarding an edit', async () => {
    await renderApp(songUrl);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Anchor Chain');
    await flushUpdates();
    await pressSystemBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the pedal opens a song from the list and turns its page', async () => {
    await renderApp('/songs');
    press('right', 1500);
    await flushUpdates();
    press('right');
    await flushUpdates();
    expect(screen.getByText('2/2')).toBeOnTheScreen();
  });
});

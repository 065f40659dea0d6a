// Renders the whole app through the real router under jest-expo. Import it before any app module.
jest.mock('expo', () => jest.requireActual('./nativeKeys').expoWithKeyView);
jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio'));
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
// Metro resolves this to its source. The CommonJS build that jest resolves has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('@/services/newId', () => ({ newId: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@/services/settings', () => ({
  settings: { supabaseUrl: 'https://project.invalid', supabaseAnonKey: 'public-key' },
}));
// The device is offline.
jest.mock('@/services/supabase', () => {
  const { AccountError } = jest.requireActual('@/lib/account/accountError');
  return { loadServerApi: () => Promise.reject(new AccountError('unreachable')) };
});

const AsyncStorage = require('@react-native-async-storage/async-storage');
const testingLibrary = require('@testing-library/react-native');
const { act, renderRouter } = require('expo-router/testing-library');

// expo-router's mock of Reanimated lacks `useReducedMotion`.
jest.dontMock('react-native-reanimated');

const { accountKey } = require('@/lib/account/accountPlatform');
const { openLibrary } = require('@/lib/library/library');
const { openRecordStore } = require('@/services/recordStore');

const account = { id: 'ferries', bandName: 'The Ferries', createdAt: '2027-01-01T00:00:00Z' };

/** Stores a signed-in account whose library holds `changes`. */
async function seedBand(changes) {
  await AsyncStorage.setItem(accountKey, JSON.stringify({ account }));
  const library = await openLibrary(openRecordStore(account.id));
  await library.save(changes);
}

/** Each round lets one chain of effects finish: the account, the library, then the screen. */
async function flushUpdates() {
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

async function renderApp(initialUrl) {
  const result = renderRouter('app', { initialUrl });
  await flushUpdates();
  return result;
}

const isVerticalScrollView = ({ type, props }) => type === 'RCTScrollView' && !props.horizontal;

function listNodeProblems(node, ancestors) {
  if (typeof node === 'string') {
    return ancestors.at(-1).type === 'Text' ? [] : [`Text outside a Text element: "${node}"`];
  }
  if (isVerticalScrollView(node) && ancestors.some(isVerticalScrollView)) {
    return ['Nested vertical scroll views'];
  }
  return (node.children ?? []).flatMap((child) => listNodeProblems(child, [...ancestors, node]));
}

/** What the rendered tree contains that works in a browser and fails on a phone. */
function listTreeProblems() {
  return [testingLibrary.screen.toJSON()].flat().flatMap((node) => listNodeProblems(node, []));
}

module.exports = { flushUpdates, listTreeProblems, renderApp, seedBand };

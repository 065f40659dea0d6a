import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { useIsFocused } from 'expo-router';
import { AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { PedalProvider } from '@/contexts/PedalContext';
import { overlayStack } from '@/services/overlayStack';

import { usePedal } from './usePedal';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

// expo-key-event's own JavaScript runs here, over a stand-in for its hidden native view.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const keyView = Object.assign(new expo.EventEmitter(), {
    exists: false,
    hasFocus: false,
    startListening() {
      if (!keyView.exists) Object.assign(keyView, { exists: true, hasFocus: true });
    },
    stopListening: () => void Object.assign(keyView, { exists: false, hasFocus: false }),
  });
  const orKeyView = (find) => (name) => (name === 'ExpoKeyEvent' ? keyView : find(name));
  return {
    ...expo,
    requireNativeModule: orKeyView(expo.requireNativeModule),
    requireOptionalNativeModule: orKeyView(expo.requireOptionalNativeModule),
  };
});

const keyView = requireNativeModule('ExpoKeyEvent');
const codes = Platform.select({
  ios: { pageDown: 78, pageUp: 75, right: 79, left: 80, down: 81, enter: 40, space: 44 },
  android: { pageDown: 93, pageUp: 92, right: 22, left: 21, down: 20, enter: 66, space: 62 },
});
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function send(event, key, fields) {
  if (keyView.hasFocus) act(() => keyView.emit(event, { key: String(codes[key]), ...fields }));
}

/** Android repeats a held key after half a second; iOS does not. */
function press(key, forMs = 100, fields = {}) {
  send('onKeyPress', key, fields);
  for (let elapsed = 50; elapsed <= forMs; elapsed += 50) {
    wait(50);
    if (Platform.OS === 'android' && elapsed >= 500) send('onKeyPress', key, { repeat: true });
  }
  send('onKeyRelease', key);
  wait(200);
}

function Listener({ heard, options }) {
  usePedal((action) => heard.push(action), {
    onHold: (action) => heard.push(`hold ${action}`),
    ...options,
  });
  return <TextInput aria-label="Search" />;
}

async function mount(options) {
  const heard = [];
  render(<Listener heard={heard} options={options} />, { wrapper: PedalProvider });
  await act(async () => {});
  return heard;
}

const focusedInput = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
  TextInput.State.currentlyFocusedInput = focusedInput.mockReturnValue(null);
});
afterEach(() => jest.useRealTimers());

test('this platform’s key numbers give the default actions', async () => {
  const heard = await mount();
  for (const key of ['pageDown', 'right', 'pageUp', 'left', 'enter', 'down', 'space']) press(key);
  press('right', 100, { metaKey: true });
  expect(heard).toEqual(['next', 'next', 'prev', 'prev', 'playStop', 'playStop']);
});

test.each(['right', 'pageDown'])('%s held for 3 s is one press and one hold', async (key) => {
  const heard = await mount();
  press(key, 3000);
  expect(heard).toEqual(['next', 'hold next']);
});

test.each([
  ['behind another', false, {}],
  ['that has turned the pedal off', true, { enabled: false }],
])('a screen %s hears nothing, then takes the keys back', async (_, isFocused, options) => {
  useIsFocused.mockReturnValue(isFocused);
  const heard = await mount(options);
  press('pageDown');
  keyView.hasFocus = false;
  useIsFocused.mockReturnValue(true);
  screen.rerender(<Listener heard={heard} />);
  press('pageUp');
  expect(heard).toEqual(['prev']);
});

test.each([
  [false, ['prev']],
  [true, ['next', 'prev']],
])('with underOverlays %s, presses under and after a sheet give %j', async (underOverlays, all) => {
  const heard = await mount({ underOverlays });
  const close = overlayStack.open('sheet');
  press('pageDown');
  keyView.hasFocus = false;
  close();
  press('pageUp');
  expect(heard).toEqual(all);
});

test.each([
  ['a field is left', () => fireEvent(screen.getByLabelText('Search'), 'blur')],
  ['the keyboard hides', () => DeviceEventEmitter.emit('keyboardDidHide')],
  ['the app returns', () => AppState.addEventListener.mock.lastCall[1]('active')],
])('the first press after %s acts once', async (_, happen) => {
  const heard = await mount();
  wait(1000);
  keyView.hasFocus = false;
  happen();
  wait(100);
  press('pageDown');
  expect(heard).toEqual(['next']);
});

test('moving from one field to another leaves the keys with the second', async () => {
  await mount();
  wait(1000);
  keyView.hasFocus = false;
  fireEvent(screen.getByLabelText('Search'), 'blur');
  focusedInput.mockReturnValue({});
  wait(1000);
  expect(keyView.hasFocus).toBe(false);
});

test('a press whose release is lost to the background is no hold', async () => {
  const heard = await mount();
  send('onKeyPress', 'pageDown');
  AppState.addEventListener.mock.lastCall[1]('background');
  wait(2000);
  expect(heard).toEqual(['next']);
});

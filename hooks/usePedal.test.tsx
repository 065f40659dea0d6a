import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { PedalProvider } from '@/contexts/PedalContext';
import { keyView, press, send, wait } from '@/dev/testing/nativeKeys';
import { overlayStack } from '@/services/overlayStack';

import { usePedal } from './usePedal';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo', () => jest.requireActual('@/dev/testing/nativeKeys').expoWithKeyView);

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

test('a screen hears nothing under a sheet, and the first press after it', async () => {
  const heard = await mount();
  const close = overlayStack.open('sheet', jest.fn());
  press('pageDown');
  keyView.hasFocus = false;
  close();
  press('pageUp');
  expect(heard).toEqual(['prev']);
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

test.each([
  ['a field blurs', () => fireEvent(screen.getByLabelText('Search'), 'blur')],
  ['the app returns', () => AppState.addEventListener.mock.lastCall[1]('active')],
])('a WebView that is being typed in keeps the focus when %s', async (_, triggerEvent) => {
  await mount({ enabled: false });
  wait(1000);
  keyView.hasFocus = false;
  triggerEvent();
  wait(100);
  expect(keyView.hasFocus).toBe(false);
});

// An iPad reports a floating keyboard as hidden. On Android, the Back button hid it.
test('a hidden keyboard takes the focus from a WebView only on Android', async () => {
  await mount({ enabled: false });
  keyView.hasFocus = false;
  DeviceEventEmitter.emit('keyboardDidHide');
  expect(keyView.hasFocus).toBe(Platform.OS === 'android');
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

test('the keypad’s Enter is Enter', async () => {
  const heard = await mount();
  press('keypadEnter');
  expect(heard).toEqual(['playStop']);
});

test('a lone “repeat” is a new press on iOS, where it follows a lost release', async () => {
  const heard = await mount({ onHold: undefined });
  send('onKeyPress', 'pageDown');
  wait(500);
  send('onKeyPress', 'pageDown', { repeat: true });
  wait(5000);
  send('onKeyPress', 'pageDown', { repeat: true });
  expect(heard).toEqual(Platform.OS === 'ios' ? ['next', 'next'] : ['next']);
});

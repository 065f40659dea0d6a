import { PortalHost } from '@rn-primitives/portal';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard, ScrollView, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';

const portraitWindow = { width: 375, height: 667, scale: 2, fontScale: 1 };
const landscapeWindow = { ...portraitWindow, width: 667, height: 375 };
const insets = { top: 0, bottom: 21, left: 30, right: 48 };

function renderSheet(window) {
  const onClose = jest.fn();
  Dimensions.set({ window });
  render(
    <SafeAreaInsetsContext value={insets}>
      <Sheet title="Rename" onClose={onClose} footer={<Text>Save</Text>} />
      <PortalHost />
    </SafeAreaInsetsContext>,
  );
  return { onClose };
}

async function showKeyboard() {
  const event = { endCoordinates: { screenY: 175, height: 200 } };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', event));
}

const pressScrim = () =>
  fireEvent.press(screen.UNSAFE_getByProps({ 'aria-hidden': true, focusable: false }));

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.emit('keyboardDidHide');
});

test('a bottom sheet in landscape stays clear of the cutout and the navigation bar', () => {
  renderSheet(landscapeWindow);
  expect(screen.getByLabelText('Rename')).toHaveStyle({
    paddingBottom: 21,
    paddingLeft: 30,
    paddingRight: 48,
  });
});

test('the header stays visible above the keyboard in portrait', async () => {
  renderSheet(portraitWindow);
  await showKeyboard();
  expect(screen.getByRole('heading')).toBeVisible();
});

test('the header is hidden above the keyboard in landscape', async () => {
  renderSheet(landscapeWindow);
  await showKeyboard();
  expect(screen.queryByRole('heading')).toBeNull();
});

test('the footer scrolls with the content above the keyboard in landscape', async () => {
  renderSheet(landscapeWindow);
  await showKeyboard();
  expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('Save')).toBeVisible();
});

test('a tap outside closes the sheet', () => {
  const { onClose } = renderSheet(portraitWindow);
  pressScrim();
  expect(onClose).toHaveBeenCalled();
});

test('a tap outside only hides an open keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const { onClose } = renderSheet(portraitWindow);
  await showKeyboard();
  dismissKeyboard.mockClear();
  pressScrim();
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

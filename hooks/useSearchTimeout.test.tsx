import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { PedalProvider } from '@/contexts/PedalContext';
import { press, wait } from '@/dev/testing/nativeKeys';

import { usePedal } from './usePedal';
import { useSearchTimeout } from './useSearchTimeout';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo', () => jest.requireActual('@/dev/testing/nativeKeys').expoWithKeyView);
jest.useFakeTimers();

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function SearchField({ isEnabled }) {
  const [query, setQuery] = useState('');
  usePedal(() => {});
  useSearchTimeout(query, isEnabled);
  return <TextInput aria-label="Search" onChangeText={setQuery} />;
}

async function renderField({ pedalMap = { switchCount: 2 }, isEnabled = true } = {}) {
  await AsyncStorage.setItem('footlines/pedal-map', JSON.stringify(pedalMap));
  render(<SearchField isEnabled={isEnabled} />, { wrapper: PedalProvider });
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  dismissKeyboard.mockClear();
  return screen.getByLabelText('Search');
}

beforeEach(() => {
  TextInput.State.currentlyFocusedInput = () => null;
});

test('the field blurs 4 s after it gains focus', async () => {
  fireEvent(await renderField(), 'focus');
  wait(4000);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('typing restarts the timeout', async () => {
  const field = await renderField();
  fireEvent(field, 'focus');
  wait(3000);
  fireEvent.changeText(field, 'low');
  wait(3999);
  expect(dismissKeyboard).not.toHaveBeenCalled();
  wait(1);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a press enables the timeout on a device that has not run the wizard', async () => {
  const field = await renderField({ pedalMap: {} });
  press('pageDown');
  fireEvent(field, 'focus');
  wait(4000);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  ['on a device without a pedal', { pedalMap: {} }],
  ['when isEnabled is false', { isEnabled: false }],
])('the field keeps focus %s', async (_, options) => {
  fireEvent(await renderField(options), 'focus');
  wait(60_000);
  expect(dismissKeyboard).not.toHaveBeenCalled();
});

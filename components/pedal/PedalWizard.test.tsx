import AsyncStorage from '@react-native-async-storage/async-storage';
import { PortalHost } from '@rn-primitives/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { PedalProvider } from '@/contexts/PedalContext';
import { PrefsProvider } from '@/contexts/PrefsContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { press, wait } from '@/dev/testing/nativeKeys';
import { usePedalHighlight } from '@/hooks/usePedalHighlight';
import { usePedalMapEditor } from '@/hooks/usePedalMapEditor';

import { KeyTester } from './KeyTester';
import { PedalWizard } from './PedalWizard';
import { UnmappedKeyHint } from './UnmappedKeyHint';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo', () => jest.requireActual('@/dev/testing/nativeKeys').expoWithKeyView);
jest.mock('@/contexts/AccountContext', () => ({ useBand: () => ({ id: 'band' }) }));

const rows = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];
const settle = () => act(async () => {});

function WizardOverList({ onOpen }) {
  const editor = usePedalMapEditor();
  const [isOpen, setIsOpen] = useState(true);
  usePedalHighlight({ rows, onOpen, onStep() {} });
  return isOpen && <PedalWizard editor={editor} onClose={() => setIsOpen(false)} />;
}

async function mount(children) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <PedalProvider>
        <ToastProvider>
          <PrefsProvider>
            {children}
            <PortalHost />
          </PrefsProvider>
        </ToastProvider>
      </PedalProvider>
    </QueryClientProvider>,
  );
  await settle();
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test.each([
  ['can hold a key', 1000, () => press('down', 1000)],
  ['did not hold its key', 50, () => ['up', 'down'].forEach((key) => press(key, 50))],
])('an Up/Down pedal that %s is learnt, and then opens a row', async (verdict, downMs, open) => {
  const onOpen = jest.fn();
  await mount(<WizardOverList onOpen={onOpen} />);
  press('back');
  press('volumeUp');
  expect(screen.getByText(/“Volume Up” belongs to the device/)).toBeTruthy();
  press('down', downMs);
  press('up');
  press('down');
  expect(screen.getByText(`Your pedal ${verdict}`)).toBeTruthy();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  fireEvent.press(screen.getByLabelText('Save'));
  await settle();
  expect(JSON.parse(await AsyncStorage.getItem('footlines/pedal-map'))).toMatchObject({
    next: ['PageDown', 'ArrowRight', 'ArrowDown'],
    isTwoSwitch: true,
  });
  press('down');
  open();
  expect(onOpen.mock.calls).toEqual([[{ id: 'second' }]]);
});

test('the tester names this platform’s keys, and the hint passes', async () => {
  await mount(
    <>
      <KeyTester isPaused={false} onPause={() => {}} />
      <UnmappedKeyHint />
    </>,
  );
  press('right', 3000);
  press('up');
  expect(screen.getByTestId('key-log')).toHaveTextContent(
    'Up ArrowNot mappedRight ArrowHeld down: counts onceRight ArrowNext',
  );
  expect(screen.getByText('Up Arrow does nothing yet')).toBeTruthy();
  wait(6000);
  expect(screen.queryByText('Up Arrow does nothing yet')).toBeNull();
});

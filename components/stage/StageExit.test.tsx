import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ConfirmProvider } from '@/contexts/ConfirmContext';
import { StageContext } from '@/contexts/StageContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { openStage } from '@/dev/testing/openStage';

import { StageExit } from './StageExit';

const mockResume = { save: jest.fn() };
jest.mock('@/contexts/ResumeContext', () => ({ useResume: () => mockResume }));
jest.useFakeTimers();
// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

const DIALOG_TITLE = 'Stop the track and leave?';
const backListeners = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** As on Android, listeners run newest first until one returns true. */
async function pressBackButton() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

function Layout() {
  return (
    <ToastProvider>
      <ConfirmProvider>
        <OverlayHost>
          <Stack />
        </OverlayHost>
      </ConfirmProvider>
    </ToastProvider>
  );
}

async function renderPerformance({ isPlaying }) {
  const { stage, pedal } = await openStage(['Cued']);
  if (isPlaying) await pedal('playStop');
  const app = renderRouter({
    _layout: Layout,
    index: () => null,
    perform: () => (
      <StageContext value={stage}>
        <StageExit />
      </StageContext>
    ),
  });
  act(() => router.push('/perform'));
  return app;
}

describe('the hardware back button', () => {
  test('leaves a stopped song without asking', async () => {
    const app = await renderPerformance({ isPlaying: false });
    await pressBackButton();
    expect(app.getPathname()).toBe('/');
  });

  test('asks first while a track plays', async () => {
    const app = await renderPerformance({ isPlaying: true });
    await pressBackButton();
    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/perform');
  });

  test('cancels the dialog on a second press', async () => {
    const app = await renderPerformance({ isPlaying: true });
    await pressBackButton();
    await pressBackButton();
    expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
    expect(app.getPathname()).toBe('/perform');
  });

  test('leaves once the dialog is confirmed', async () => {
    const app = await renderPerformance({ isPlaying: true });
    await pressBackButton();
    await act(async () => fireEvent.press(screen.getByText('Stop and leave')));
    expect(app.getPathname()).toBe('/');
  });
});

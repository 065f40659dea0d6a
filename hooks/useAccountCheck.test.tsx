import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AppState } from 'react-native';

import { checkAccount } from '@/lib/account/accountActions';

import { useAccountCheck } from './useAccountCheck';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => ({ account: { id: 'band' } }) }));
jest.mock('@/lib/account/accountActions', () => ({ checkAccount: jest.fn() }));

const advancePastDelay = () => act(() => jest.advanceTimersByTimeAsync(2000));

function renderAccountCheck() {
  const client = new QueryClient();
  return renderHook(useAccountCheck, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
}

function blurScreen(hook) {
  useIsFocused.mockReturnValue(false);
  hook.rerender();
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
  checkAccount.mockReset().mockResolvedValue(undefined);
});
afterEach(() => jest.useRealTimers());

it('sends no request if the screen loses focus before the delay elapses', async () => {
  blurScreen(renderAccountCheck());
  await advancePastDelay();
  expect(checkAccount).not.toHaveBeenCalled();
});

it('cancels a pending check when the screen loses focus', async () => {
  checkAccount.mockReturnValue(new Promise(() => undefined));
  const hook = renderAccountCheck();
  await advancePastDelay();
  blurScreen(hook);
  const [, signal] = checkAccount.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

it('checks again when the app returns to the foreground', async () => {
  renderAccountCheck();
  await advancePastDelay();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onAppStateChange('active'));
  expect(checkAccount).toHaveBeenCalledTimes(2);
});

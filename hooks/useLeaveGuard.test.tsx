import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { useLeaveGuard } from './useLeaveGuard';

const mockConfirm = jest.fn();
jest.mock('@/contexts/ConfirmContext', () => ({ useConfirm: () => mockConfirm }));

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function openEditor(hasUnsavedChanges) {
  function Editor() {
    useLeaveGuard(hasUnsavedChanges, { title: 'Discard your changes?' });
    return null;
  }
  const app = renderRouter({ _layout: () => <Stack />, index: () => null, editor: Editor });
  act(() => router.push('/editor'));
  return app;
}

/** Emits the event that react-native-screens sends at the end of the iOS back swipe. */
function swipeBack() {
  const { props } = screen.UNSAFE_root.findAll((node) => node.props.onNativeDismissCancelled).at(
    -1,
  );
  const handler = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  handler({ nativeEvent: { dismissCount: 1 } });
}

function pressHardwareBack() {
  const [, listener] = addBackListener.mock.lastCall;
  listener();
}

const triggerSystemBack = () =>
  act(async () => (Platform.OS === 'ios' ? swipeBack() : pressHardwareBack()));

beforeEach(() => mockConfirm.mockReset());

test.each([
  [false, '/editor'],
  [true, '/'],
])('system back asks once, and the answer %s ends on %s', async (isConfirmed, expectedPathname) => {
  mockConfirm.mockResolvedValue(isConfirmed);
  const app = openEditor(true);
  await triggerSystemBack();
  expect(mockConfirm).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('system back leaves an unchanged editor without asking', async () => {
  const app = openEditor(false);
  await triggerSystemBack();
  expect(mockConfirm).not.toHaveBeenCalled();
  expect(app.getPathname()).toBe('/');
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { CrashScreen } from './CrashScreen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('the error screen needs no provider, and restarts the app', () => {
  render(<CrashScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Restart Footlines' }));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

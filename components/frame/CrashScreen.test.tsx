import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { CrashScreen } from './CrashScreen';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('the error screen needs no provider, and restarts the app', async () => {
  render(<CrashScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Restart Footlines' }));
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});

import { renderHook } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { useCodeSharing } from './useCodeSharing';

const mockShowToast = jest.fn();
jest.mock('@/contexts/ToastContext', () => ({ useToast: () => mockShowToast }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const code = '1KZC-AMY2-NNBH-M3PT-58NY';
const renderCodeSharing = () => renderHook(() => useCodeSharing('Low Tide', code)).result.current;

beforeEach(() => mockShowToast.mockClear());

it('passes the band name and code to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderCodeSharing().shareCode();
  expect(Share.share).toHaveBeenCalledWith({
    message: `Footlines recovery code for Low Tide:\n${code}`,
  });
});

it('shows no error if the share sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await renderCodeSharing().shareCode();
  expect(mockShowToast).not.toHaveBeenCalled();
});

it('shows an error if the clipboard write fails', async () => {
  setStringAsync.mockRejectedValue(new Error('Clipboard unavailable'));
  await renderCodeSharing().copyCode();
  expect(mockShowToast).toHaveBeenCalledWith({
    message: 'Could not copy. Write the code down instead.',
  });
});

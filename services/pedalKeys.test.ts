import { renderHook } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';

import { createPedal } from '@/lib/pedal/pedal';

import { usePedalKeys } from './pedalKeys';

test('the app runs without the native key module, as in Expo Go', () => {
  expect(requireOptionalNativeModule('ExpoKeyEvent')).toBeNull();
  const pedal = createPedal();
  const { result } = renderHook(() => usePedalKeys(pedal));
  expect(result.current.reclaim).not.toThrow();
});

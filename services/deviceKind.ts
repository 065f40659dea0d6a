import { Platform } from 'react-native';

import type { DeviceKind } from '@/constants/pedalGuide';

export function deviceKind(): DeviceKind {
  return Platform.OS === 'android' ? 'android' : 'ios';
}

import type { DeviceKind } from '@/constants/pedalGuide';
import { deviceKind } from '@/services/deviceKind';

const allKinds: readonly DeviceKind[] = ['ios', 'android', 'computer'];

/** Every kind of device, with this one's first. */
export function useDeviceKinds(): [DeviceKind, ...DeviceKind[]] {
  const own = deviceKind();
  return [own, ...allKinds.filter((kind) => kind !== own)];
}

import type { DeviceKind } from '@/constants/pedalGuide';

/** Tablets ask for desktop sites, so an iPad calls itself a Mac and an Android tablet Linux. */
export function deviceKind(): DeviceKind {
  const { userAgent, maxTouchPoints } = navigator;
  if (/iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1)) {
    return 'ios';
  }
  const isLinuxTablet = /Linux/.test(userAgent) && matchMedia('(pointer: coarse)').matches;
  return /Android/.test(userAgent) || isLinuxTablet ? 'android' : 'computer';
}

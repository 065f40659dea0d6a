import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { tabInVisualOrder } from '@/services/tabOrder';

/** A ref for the view around a recycling list, which makes Tab go down its rows in order. */
export function useRowTabOrder(): RefObject<View | null> {
  const list = useRef<View>(null);
  useEffect(() => (list.current ? tabInVisualOrder(list.current) : undefined), []);
  return list;
}

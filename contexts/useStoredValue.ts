import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type * as z from 'zod';

import {
  createStoredValue,
  type StoredSnapshot,
  type StoredValue,
} from '@/lib/storage/storedValue';

export type StoredState<Value> = StoredSnapshot<Value> & Pick<StoredValue<Value>, 'update'>;

/** A settings object kept on the device. Use each key in one place, and share it by a provider. */
export function useStoredValue<Value extends object>(
  key: string,
  schema: z.ZodType<Value>,
): StoredState<Value> {
  const stored = useMemo(() => createStoredValue(AsyncStorage, key, schema), [key, schema]);
  const snapshot = useSyncExternalStore(stored.subscribe, stored.snapshot);
  useEffect(() => void stored.load(), [stored]);
  return useMemo(() => ({ ...snapshot, update: stored.update }), [snapshot, stored]);
}

import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useMemo } from 'react';

import { prefsSchema, type Prefs } from '@/lib/prefs';
import { explain } from '@/lib/refusal';
import { bandKey } from '@/lib/storage/bandKey';

import { useBand } from './AccountContext';
import { useToast } from './ToastContext';
import { useStoredValue } from './useStoredValue';

export const [PrefsProvider, usePrefs] = createContextHook(() => {
  const showToast = useToast();
  const key = bandKey(useBand().localId, 'prefs');
  const { value: prefs, isLoaded, update } = useStoredValue(key, prefsSchema);

  const updatePrefs = useCallback(
    (change: Partial<Prefs>): void =>
      void update(change).catch((error: unknown) => showToast({ message: explain(error) })),
    [update, showToast],
  );

  return useMemo(() => ({ prefs, isLoaded, updatePrefs }), [prefs, isLoaded, updatePrefs]);
});

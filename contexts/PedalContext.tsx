import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createListeners } from '@/lib/listeners';
import { createPedal } from '@/lib/pedal/pedal';
import { pedalMapSchema } from '@/lib/pedal/pedalMap';
import { overlayStack } from '@/services/overlayStack';
import { usePedalKeys } from '@/services/pedalKeys';

import { useStoredValue } from './useStoredValue';

const [PedalDeviceProvider, usePedalDevice] = createContextHook(() => {
  const [pedal] = useState(createPedal);
  const [focusEvents] = useState(() => createListeners());
  const keys = usePedalKeys(pedal);
  const {
    value: map,
    isLoaded,
    update: storeMap,
  } = useStoredValue('footlines/pedal-map', pedalMapSchema);

  useEffect(() => overlayStack.subscribe(keys.reclaim), [keys]);

  return useMemo(
    () => ({ pedal, keys, focusEvents, map, isLoaded, storeMap }),
    [pedal, keys, focusEvents, map, isLoaded, storeMap],
  );
});

export { usePedalDevice };

/** Every field's focus and blur events bubble up to here, so no field has to know about the pedal. */
function FocusWatcher({ children }: PropsWithChildren): ReactElement {
  const { keys, focusEvents } = usePedalDevice();
  return (
    <View style={styles.fill} onFocus={() => focusEvents.notify()} onBlur={keys.noteBlur}>
      {children}
    </View>
  );
}

/** The app's one key listener. Screens hear it through `usePedal`. */
export function PedalProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <PedalDeviceProvider>
      <FocusWatcher>{children}</FocusWatcher>
    </PedalDeviceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createPedal } from '@/lib/pedal/pedal';
import { pedalMapSchema } from '@/lib/pedal/pedalMap';
import { overlayStack } from '@/services/overlayStack';
import { usePedalKeys } from '@/services/pedalKeys';

import { useStoredValue } from './useStoredValue';

const [PedalDeviceProvider, usePedalDevice] = createContextHook(() => {
  const [pedal] = useState(createPedal);
  const keys = usePedalKeys(pedal);
  const {
    value: map,
    isLoaded,
    update: storeMap,
  } = useStoredValue('footlines/pedal-map', pedalMapSchema);

  useEffect(() => overlayStack.subscribe(keys.reclaim), [keys]);

  return useMemo(
    () => ({ pedal, keys, map, isLoaded, storeMap }),
    [pedal, keys, map, isLoaded, storeMap],
  );
});

export { usePedalDevice };

/** Every field's blur bubbles up to here, so no field has to know about the pedal. */
function BlurWatcher({ children }: PropsWithChildren): ReactElement {
  const { keys } = usePedalDevice();
  return (
    <View style={styles.fill} onBlur={keys.noteBlur}>
      {children}
    </View>
  );
}

/** The app's one key listener. Screens hear it through `usePedal`. */
export function PedalProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <PedalDeviceProvider>
      <BlurWatcher>{children}</BlurWatcher>
    </PedalDeviceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

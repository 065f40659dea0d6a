import Footprints from 'lucide-react-native/icons/footprints';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { radii } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { usePedalDevice } from '@/contexts/PedalContext';
import { usePedalReports } from '@/hooks/usePedalReports';
import { keyLabel } from '@/lib/pedal/keyNames';
import { suggestsSetUp, type PedalMap } from '@/lib/pedal/pedalMap';

const SHOWN_MS = 6000;

interface UnmappedKeyHintProps {
  /** Beside the wizard's button it stays until the keys change; elsewhere it passes. */
  isBesideWizard?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Points to the wizard when a pedal sends an unmapped Up or Space. It takes no touch and no key. */
export function UnmappedKeyHint({ isBesideWizard, style }: UnmappedKeyHintProps): ReactNode {
  const { map } = usePedalDevice();
  const palette = usePalette();
  const [stray, setStray] = useState<{ key: string; map: PedalMap }>();
  usePedalReports(({ key, outcome }) => {
    if (outcome === 'unmapped' && suggestsSetUp(map, key)) setStray({ key, map });
  });

  useEffect(() => {
    if (!stray || isBesideWizard) return undefined;
    const timer = setTimeout(() => setStray(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [stray, isBesideWizard]);

  if (stray?.map !== map) return null;

  return (
    <View style={[styles.hint, { backgroundColor: palette.page }, style]}>
      <Banner
        status="warning"
        icon={Footprints}
        message={`${keyLabel(stray.key)} does nothing yet`}
        detail={`To use that switch, run “Set up my pedal”${isBesideWizard ? '' : ' in Pedal Setup'}.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { borderRadius: radii.control, pointerEvents: 'none' },
});

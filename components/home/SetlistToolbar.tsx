import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BlackCard } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { colors, stagePalette } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { usePrefs } from '@/contexts/PrefsContext';
import { useOpenSetlist } from '@/hooks/useOpenSetlist';
import { useRecord } from '@/hooks/useRecords';

/** Loads the last setlist again, at item 1. */
export function SetlistToolbar(): ReactNode {
  const setlist = useRecord('setlist', usePrefs().prefs.lastSetlistId);
  const openSetlist = useOpenSetlist();

  return (
    <Tappable
      testID="setlist-toolbar"
      disabled={!setlist}
      onPress={() => setlist && openSetlist(setlist.id)}
      style={styles.toolbar}
    >
      <BlackCard style={styles.card}>
        <View style={styles.text}>
          <AppText variant="groupLabel" tone="second">
            Last setlist
          </AppText>
          <AppText variant="row" tone={setlist ? 'text' : 'muted'} numberOfLines={2}>
            {setlist?.name ?? 'No recent setlist'}
          </AppText>
        </View>
        <View style={[styles.play, !setlist && styles.unlit]}>
          <Play color={setlist ? colors.onCrimson : stagePalette.outline} size={18} />
        </View>
      </BlackCard>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Disabled, it loses its crimson instead of fading, so that its words stay readable.
  toolbar: { borderRadius: radii.row, opacity: 1 },
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 14, paddingVertical: 11 },
  text: { flex: 1, gap: 2 },
  play: { padding: 11, borderRadius: radii.pill, backgroundColor: colors.crimson },
  unlit: { backgroundColor: stagePalette.control },
});

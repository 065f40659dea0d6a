import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, shadows, tint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface HeroButtonProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
}

/** A screen's main action, as a crimson card. */
export function HeroButton({ icon: Icon, title, detail, onPress }: HeroButtonProps): ReactNode {
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <Tappable onPress={onPress} style={styles.hero}>
      <LinearGradient
        colors={[colors.crimson, colors.crimsonDeep]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        <View style={[styles.ring, styles.outer]}>
          <View style={[styles.ring, styles.inner, isLandscapePhone && styles.compactInner]}>
            <Icon color={colors.onCrimson} size={32} />
          </View>
        </View>
        <View style={styles.text}>
          <AppText variant="heading" style={styles.ink}>
            {title}
          </AppText>
          <AppText variant="note" style={styles.ink}>
            {detail}
          </AppText>
        </View>
      </LinearGradient>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginBottom: 4,
    borderRadius: radii.hero,
    backgroundColor: colors.crimson,
    boxShadow: shadows.crimson,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    padding: spacing.inner,
    borderRadius: radii.hero,
  },
  ring: { borderRadius: radii.pill, backgroundColor: tint(colors.onCrimson, 0.1) },
  outer: { padding: 7 },
  inner: { padding: 23 },
  compactInner: { padding: 7 },
  text: { flex: 1, gap: 2 },
  ink: { color: colors.onCrimson },
});

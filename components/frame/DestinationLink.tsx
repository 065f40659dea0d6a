import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { colors, stagePalette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { openDestination } from '@/hooks/openDestination';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

import type { Destination } from './destinations';

interface DestinationLinkProps {
  destination: Destination;
  place: 'bar' | 'rail';
}

export function DestinationLink({ destination, place }: DestinationLinkProps): ReactNode {
  const { label, icon: Icon, href, owns } = destination;
  const isCurrent = owns.test(usePathname());
  const color = isCurrent ? colors.card : stagePalette.muted;
  const isRail = place === 'rail';
  const isCompact = useIsLandscapePhone() && !isRail;

  return (
    <Tappable
      aria-label={label}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => openDestination(href)}
      style={[styles[place], isCompact && styles.compact, isRail && isCurrent && styles.current]}
    >
      <Icon color={color} size={isRail ? 20 : 24} />
      <AppText variant={isRail ? 'row' : 'tab'} maxFontSizeMultiplier={1.3} style={{ color }}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
  compact: { minHeight: sizes.target, marginTop: 4, flexDirection: 'row', gap: spacing.row },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    minHeight: sizes.target,
    paddingHorizontal: spacing.inner,
    borderRadius: radii.control,
  },
  current: { backgroundColor: stagePalette.control },
});

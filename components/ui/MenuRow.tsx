import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { colors, stagePalette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { PaletteContext, usePalette } from '@/contexts/PaletteContext';

import { AppText, type Tone } from './AppText';
import { blackSurface, frostedSurface } from './Card';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';

export interface MenuRowProps extends AccessibilityProps {
  title: string;
  titleLines?: number;
  detail?: string;
  /** 0 for no limit. */
  detailLines?: number;
  detailTone?: Tone;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Drawn before the text, in place of an icon tile. */
  leading?: ReactNode;
  /** Drawn after the text; a string is set as quiet text. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Controls of their own, which sit beside the row's pressable part. */
  before?: ReactNode;
  actions?: ReactNode;
  /** Controls on a line of their own, below the rest of the row. */
  footer?: ReactNode;
  /** The pedal's highlight: the solid near-black card. */
  highlighted?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

export function MenuRow({
  title,
  titleLines = 2,
  detail,
  detailLines = 3,
  detailTone = 'second',
  icon,
  iconTone,
  leading,
  trailing,
  chevron,
  before,
  actions,
  footer,
  highlighted,
  onPress,
  disabled,
  testID,
  ...accessibility
}: MenuRowProps): ReactNode {
  const surrounding = usePalette();
  const palette = highlighted ? stagePalette : surrounding;
  const bodyStyle = [
    styles.body,
    !!before && styles.afterControl,
    !!actions && styles.beforeControl,
  ];
  const body = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} filled={highlighted} /> : leading}
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={titleLines}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="detail" tone={detailTone} numberOfLines={detailLines}>
            {detail}
          </AppText>
        )}
      </View>
      {typeof trailing === 'string' ? (
        <AppText variant="detail" tone="second">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
      {chevron && <ChevronRight color={palette.muted} size={18} />}
    </>
  );

  return (
    <PaletteContext value={palette}>
      <View
        testID={testID}
        aria-current={highlighted || undefined}
        style={[
          styles.row,
          !!footer && styles.wrapping,
          highlighted ? blackSurface : frostedSurface(palette),
          highlighted && surrounding === stagePalette && styles.outlined,
        ]}
      >
        {before}
        {onPress ? (
          <Tappable onPress={onPress} disabled={disabled} style={bodyStyle} {...accessibility}>
            {body}
          </Tappable>
        ) : (
          <View style={bodyStyle} {...accessibility}>
            {body}
          </View>
        )}
        {!!actions && <View style={styles.actions}>{actions}</View>}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.row },
  wrapping: { flexWrap: 'wrap' },
  footer: { width: '100%', paddingHorizontal: 14, paddingBottom: spacing.inner },
  outlined: { borderColor: colors.crimsonOnBlack },
  body: {
    // An inset focus ring, because a list clips the edges of its rows.
    outlineOffset: -2,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.row,
  },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: 4 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
});

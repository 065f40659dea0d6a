import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tint } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

const statusIcons = { info: Info, success: Check, warning: TriangleAlert, error: CircleAlert };

interface BannerProps {
  status: keyof typeof statusIcons;
  message: string;
  detail?: string;
  icon?: LucideIcon;
  onPress?: () => void;
}

export function Banner({ status, message, detail, icon, onPress }: BannerProps): ReactNode {
  const palette = usePalette();
  useAnnouncement(status === 'error' || status === 'success' ? message : undefined);
  const tone = status === 'info' ? 'text' : status;
  const ink = palette[tone];
  const wash = status === 'info' ? palette.outline : ink;
  const Icon = icon ?? statusIcons[status];
  const style = [styles.banner, { backgroundColor: tint(wash, 0.1), borderColor: tint(wash, 0.3) }];
  const content = (
    <>
      <Icon color={ink} size={16} />
      <View style={styles.text}>
        <AppText variant="note" tone={tone}>
          {message}
        </AppText>
        {!!detail && <AppText variant="detail">{detail}</AppText>}
      </View>
    </>
  );

  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
      <ChevronRight color={ink} size={16} />
    </Tappable>
  ) : (
    <View role={status === 'error' ? 'alert' : 'status'} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.target,
    paddingHorizontal: spacing.inner,
    paddingVertical: spacing.row,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2 },
});

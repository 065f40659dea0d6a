import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { stagePalette, tint } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { moreMarkHeight } from '@/lib/reading/proportions';

/** Says that "next" shows more of this page before it turns. */
export function MoreMark(): ReactNode {
  return (
    <View testID="more-mark" style={styles.mark}>
      <ChevronsDown size={18} color={stagePalette.accent} />
      <AppText variant="row" allowFontScaling={false} style={styles.word}>
        more
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: 2,
    alignSelf: 'center',
    height: moreMarkHeight - 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: spacing.row,
    paddingRight: spacing.inner,
    borderRadius: radii.pill,
    backgroundColor: tint(stagePalette.accent, 0.14),
  },
  word: { color: stagePalette.accent },
});

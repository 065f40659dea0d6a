import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BlackCard } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/layout';
import type { MediaList } from '@/hooks/useMediaList';
import { formatSize } from '@/lib/audio/formatSize';
import { countOf } from '@/lib/format';

const MIN_VISIBLE_FRACTION = 0.02;

export function UsageCard({
  trackCount,
  usedBytes,
  quotaBytes,
}: NonNullable<MediaList['usage']>): ReactNode {
  const isFull = usedBytes >= quotaBytes;
  const usedFraction = usedBytes > 0 ? Math.max(usedBytes / quotaBytes, MIN_VISIBLE_FRACTION) : 0;
  return (
    <BlackCard testID="media-usage">
      <View style={styles.line}>
        <AppText variant="groupLabel">Band storage</AppText>
        <AppText variant="detail" tone="second">
          {countOf(trackCount, 'track')}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="largeTitle">
          {formatSize(usedBytes)}
          <AppText tone="second" style={styles.quota}>
            {' '}
            of {formatSize(quotaBytes)}
          </AppText>
        </AppText>
        {isFull && (
          <AppText variant="note" tone="warning">
            Storage full
          </AppText>
        )}
      </View>
      <ProgressBar label="Storage used" fraction={isFull ? 1 : usedFraction} />
    </BlackCard>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.inner,
  },
  quota: { letterSpacing: 0 },
});

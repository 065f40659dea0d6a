import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LyricRows } from '@/components/reading/LyricRows';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BlackCard } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { useBox } from '@/hooks/useBox';
import { usePreviewRows } from '@/hooks/usePreviewRows';
import type { LyricPage } from '@/lib/lyrics/pages';

interface PagePreviewProps {
  pages: readonly LyricPage[];
  pageIndex: number;
  hint?: string;
}

/** One page as the stage shows it, at an editor's size. */
export function PagePreview({ pages, pageIndex, hint }: PagePreviewProps): ReactNode {
  const [box, boxProps] = useBox();
  const { rows, minHeight, ruler } = usePreviewRows(pages, pageIndex, box?.width);

  return (
    <BlackCard>
      <View style={styles.heading}>
        <Badge testID="page-indicator" label={`${pageIndex + 1}/${pages.length}`} />
        <AppText variant="detail" tone="second" style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <View {...boxProps} testID="stage-lyrics" style={{ minHeight }}>
        <LyricRows rows={rows} />
      </View>
      {ruler}
    </BlackCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  hint: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BlackCard } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { lineText, type LyricPage } from '@/lib/lyrics/pages';

interface PagePreviewProps {
  pages: readonly LyricPage[];
  pageIndex: number;
  hint?: string;
}

/** One page as the stage shows it, at an editor's size. */
export function PagePreview({ pages, pageIndex, hint }: PagePreviewProps): ReactNode {
  return (
    <BlackCard>
      <View style={styles.heading}>
        <Badge testID="page-indicator" label={`${pageIndex + 1}/${pages.length}`} />
        <AppText variant="detail" tone="second" style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <AppText testID="stage-lyrics" variant="barTitle">
        {pages[pageIndex]?.map(lineText).join('\n')}
      </AppText>
    </BlackCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  hint: { flex: 1 },
});

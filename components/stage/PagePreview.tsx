import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LyricRows } from '@/components/reading/LyricRows';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BlackCard } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { useBox } from '@/hooks/useBox';
import { useTextWidth } from '@/hooks/useTextWidth';
import type { LyricPage } from '@/lib/lyrics/pages';
import { previewSize } from '@/lib/reading/proportions';
import { readPage } from '@/lib/reading/readPage';
import { rowsOf } from '@/lib/reading/rows';

interface PagePreviewProps {
  pages: readonly LyricPage[];
  pageIndex: number;
  hint?: string;
}

/** One page as the stage shows it, at an editor's size. */
export function PagePreview({ pages, pageIndex, hint }: PagePreviewProps): ReactNode {
  const [box, boxProps] = useBox();
  const width = box?.width;
  const size = previewSize(useWindowDimensions().fontScale);
  const page = box && pages[pageIndex];
  const read = useMemo(() => (page ? [readPage(page, false)] : []), [page]);
  const { widthOf, ruler } = useTextWidth(read);
  const rows = useMemo(
    () => (width && widthOf ? rowsOf(read.flat(), { size, width, widthOf }) : []),
    [read, size, width, widthOf],
  );

  return (
    <BlackCard>
      <View style={styles.heading}>
        <Badge testID="page-indicator" label={`${pageIndex + 1}/${pages.length}`} />
        <AppText variant="detail" tone="second" style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <View {...boxProps} testID="stage-lyrics">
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

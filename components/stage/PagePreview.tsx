import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LyricRows } from '@/components/reading/LyricRows';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BlackCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { useBox } from '@/hooks/useBox';
import { usePreviewRows } from '@/hooks/usePreviewRows';
import type { LyricPage } from '@/lib/lyrics/pages';
import { heightOf } from '@/lib/reading/rows';

interface PagePreviewProps {
  pages: readonly LyricPage[];
  pageIndex: number;
  hint?: string;
  /** Taller lyrics are clipped to this height until the user expands them. */
  collapsedHeight?: number;
}

/** One page as the stage shows it, at an editor's size. */
export function PagePreview({
  pages,
  pageIndex,
  hint,
  collapsedHeight = Infinity,
}: PagePreviewProps): ReactNode {
  const [box, boxProps] = useBox();
  const { rows, minHeight, ruler } = usePreviewRows(pages, pageIndex, box?.width);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = Math.max(minHeight, heightOf(rows)) > collapsedHeight;
  const lyricsStyle =
    isCollapsible && !isExpanded ? [styles.clipped, { height: collapsedHeight }] : { minHeight };

  return (
    <BlackCard>
      <View style={styles.heading}>
        <Badge testID="page-indicator" label={`${pageIndex + 1}/${pages.length}`} />
        <AppText variant="detail" tone="second" style={styles.hint}>
          {hint}
        </AppText>
        {isCollapsible && (
          <IconButton
            icon={isExpanded ? ChevronsDownUp : ChevronsUpDown}
            label={isExpanded ? 'Show less of the page' : 'Show the whole page'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <View {...boxProps} testID="stage-lyrics" style={lyricsStyle}>
        <LyricRows rows={rows} />
      </View>
      {ruler}
    </BlackCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  hint: { flex: 1 },
  clipped: { overflow: 'hidden' },
});

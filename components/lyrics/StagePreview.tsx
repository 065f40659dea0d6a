import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/stage/PagePreview';
import { AppText } from '@/components/ui/AppText';
import { FocusableScrollView } from '@/components/ui/FocusableScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { useCornerClearance } from '@/hooks/useCornerClearance';
import type { LyricPage } from '@/lib/lyrics/pages';

interface StagePreviewProps extends PropsWithChildren {
  pages: readonly LyricPage[];
  pageIndex: number;
  isPedalEnabled: boolean;
  onTurnPage: (offset: 1 | -1) => void;
  /** A button beside the page arrows. */
  action?: ReactNode;
}

/** One page as the stage shows it, with `children` below it. */
export function StagePreview({
  pages,
  pageIndex,
  isPedalEnabled,
  onTurnPage,
  action,
  children,
}: StagePreviewProps): ReactNode {
  const paddingBottom = useCornerClearance();
  const hint = isPedalEnabled && pages.length > 1 ? 'Pedal or corner turns the page' : undefined;

  return (
    <View role="region" aria-label="On stage" style={styles.pane}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="groupLabel"
          tone="second"
          style={styles.title}
        >
          On stage
        </AppText>
        {action}
        <IconButton
          quiet
          icon={ChevronLeft}
          label="Previous page"
          disabled={pageIndex === 0}
          onPress={() => onTurnPage(-1)}
        />
        <IconButton
          quiet
          icon={ChevronRight}
          label="Next page"
          disabled={pageIndex === pages.length - 1}
          onPress={() => onTurnPage(1)}
        />
      </View>
      <FocusableScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <PagePreview pages={pages} pageIndex={pageIndex} hint={hint} />
        {children}
      </FocusableScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.row },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.row },
  title: { flexGrow: 1 },
  content: { gap: spacing.inner },
});

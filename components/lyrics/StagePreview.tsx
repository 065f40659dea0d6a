import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PagePreview } from '@/components/stage/PagePreview';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { pagesOf } from '@/lib/lyrics/pages';

interface PreviewProps {
  body: string;
  caretPageIndex: number;
}

/** Shows the caret's page, until the arrows turn to another; typing brings it back. */
function usePreview({ body, caretPageIndex }: PreviewProps): Record<'card' | 'arrows', ReactNode> {
  const shownBody = useDeferredValue(body);
  const pages = useMemo(() => pagesOf(shownBody), [shownBody]);
  const [turn, setTurn] = useState({ body, caretPageIndex, to: caretPageIndex });
  if (turn.body !== body || turn.caretPageIndex !== caretPageIndex) {
    setTurn({ body, caretPageIndex, to: caretPageIndex });
  }
  const index = Math.min(turn.to, pages.length - 1);

  return {
    card: <PagePreview pages={pages} pageIndex={index} />,
    arrows: pages.length > 1 && (
      <View style={styles.arrows}>
        <IconButton
          quiet
          icon={ChevronLeft}
          label="Previous page"
          disabled={index === 0}
          onPress={() => setTurn({ ...turn, to: index - 1 })}
        />
        <AppText variant="note" tone="second" aria-live="polite">
          Page {index + 1} of {pages.length}
        </AppText>
        <IconButton
          quiet
          icon={ChevronRight}
          label="Next page"
          disabled={index === pages.length - 1}
          onPress={() => setTurn({ ...turn, to: index + 1 })}
        />
      </View>
    ),
  };
}

export function PreviewPane(props: PreviewProps): ReactNode {
  const { card, arrows } = usePreview(props);
  return (
    <View role="region" aria-label="On stage" style={styles.pane}>
      <AppText role="heading" aria-level={2} variant="groupLabel" tone="second">
        On stage
      </AppText>
      <ScrollView style={styles.card}>{card}</ScrollView>
      {arrows}
    </View>
  );
}

export function PreviewSheet(props: PreviewProps & { onClose: () => void }): ReactNode {
  const { card, arrows } = usePreview(props);
  return (
    <Sheet title="On stage" footer={arrows} onClose={props.onClose}>
      {card}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.row },
  card: { flexGrow: 0 },
  arrows: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

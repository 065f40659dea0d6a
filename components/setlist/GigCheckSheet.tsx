import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowList } from '@/components/ui/RowList';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import type { GigProblem } from '@/lib/setlist/gigCheck';

import { describeGigProblem } from './describeGigProblem';
import { GigCheckBanner } from './GigCheckBanner';

/** Above this row count the list is virtualised. */
const MAX_STATIC_ROW_COUNT = 12;

interface GigCheckSheetProps {
  problems: readonly GigProblem[];
  setlistName?: string;
  onFixMissingSong: (index: number) => void;
  onClose: () => void;
}

export function GigCheckSheet({
  problems,
  setlistName,
  onFixMissingSong,
  onClose,
}: GigCheckSheetProps): ReactNode {
  const rows = problems.map((problem, index) => ({ id: String(index), problem }));
  const isVirtualised = rows.length > MAX_STATIC_ROW_COUNT;

  function renderRow({ id, problem }: (typeof rows)[number]): ReactNode {
    const { href, ...description } = describeGigProblem(problem);
    function openFix(): void {
      onClose();
      if (problem.type === 'missingSong') onFixMissingSong(problem.index);
      if (href) router.push(href);
    }
    return <MenuRow key={id} {...description} iconTone="warning" chevron onPress={openFix} />;
  }

  return (
    <Sheet title="Gig check" tall={isVirtualised} onClose={onClose}>
      {!!setlistName && (
        <AppText variant="row" numberOfLines={2}>
          {setlistName}
        </AppText>
      )}
      <GigCheckBanner problemCount={problems.length} />
      {problems.length === 0 && (
        <AppText variant="detail" tone="second">
          Every song has its lyrics, every track is stored here and the cues fit. You need no signal
          on stage.
        </AppText>
      )}
      {isVirtualised ? (
        <View style={styles.list}>
          <RowList rows={rows} renderRow={renderRow} empty={null} columnStyle={styles.column} />
        </View>
      ) : (
        rows.map(renderRow)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Wider than its rows, so that their shadows are not clipped.
  list: { flex: 1, marginHorizontal: -spacing.inner },
  column: { paddingHorizontal: spacing.inner },
});

import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowList } from '@/components/ui/RowList';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import type { FileImport } from '@/hooks/useFileImport';
import { describeOutcome, summarizeOutcomes } from '@/lib/import/describeImport';
import { isRejected } from '@/lib/import/importItem';
import type { ItemOutcome } from '@/lib/import/runImport';

import { ImportLayout } from './ImportLayout';

/** In list order: what needs attention comes first. */
const iconsByStatus = {
  failed: { icon: CircleAlert, iconTone: 'error' },
  skipped: { icon: CircleSlash, iconTone: 'second' },
  imported: { icon: Check, iconTone: 'success' },
  cancelled: { icon: CircleSlash, iconTone: 'warning' },
} as const;

interface ImportOutcomesProps {
  fileImport: FileImport;
  outcomes: readonly ItemOutcome[];
}

export function ImportOutcomes({ fileImport, outcomes }: ImportOutcomesProps): ReactNode {
  const columnStyle = useColumnStyle();
  const summary = summarizeOutcomes(outcomes);
  const isSuccess = summary.status === 'success';
  const canRetry = outcomes.some(
    (outcome) => outcome.status !== 'imported' && !isRejected(outcome),
  );
  const rows = Object.keys(iconsByStatus).flatMap((status) =>
    outcomes.filter((outcome) => outcome.status === status),
  );

  return (
    <ImportLayout
      errorMessage={fileImport.errorMessage}
      scroll={false}
      pinned={<Banner {...summary} />}
    >
      <RowList
        rows={rows}
        columnStyle={columnStyle}
        header={
          <View style={[columnStyle, styles.header]}>
            <View style={styles.buttons}>
              {isSuccess && (
                <Button
                  label="Show songs"
                  style={styles.button}
                  onPress={() => router.dismissTo('/songs')}
                />
              )}
              {canRetry && (
                <Button
                  kind={isSuccess ? 'outline' : 'primary'}
                  label="Back to the list"
                  style={styles.button}
                  onPress={fileImport.dismissOutcomes}
                />
              )}
              <Button
                kind="outline"
                label="Import more"
                style={styles.button}
                onPress={fileImport.pickFiles}
              />
            </View>
            <AppText role="heading" aria-level={2} variant="groupLabel" tone="second">
              Results
            </AppText>
          </View>
        }
        renderRow={(outcome) => (
          <MenuRow
            testID="import-outcome"
            {...iconsByStatus[outcome.status]}
            title={outcome.title}
            detail={describeOutcome(outcome)}
          />
        )}
        empty={null}
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.section, paddingBottom: spacing.row },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
  button: { flexGrow: 1, flexBasis: 140, paddingHorizontal: spacing.row },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import type { PackageAction, PackageTaskState } from '@/hooks/usePackageTask';
import { getErrorCode } from '@/lib/account/accountError';
import { explain } from '@/lib/refusal';

import { ImportedItemList } from './ImportedItemList';
import { SaveResult } from './SaveResult';

interface ActionText {
  title: string;
  /** What state a failure or a cancellation leaves. */
  failureDetail: string;
}

const actionTexts: Record<PackageAction['type'], ActionText> = {
  importFile: { title: 'Import package', failureDetail: 'Nothing was imported.' },
  exportLibrary: { title: 'Export library', failureDetail: 'Nothing was exported.' },
  exportSetlist: { title: 'Export setlist', failureDetail: 'Nothing was exported.' },
  importFromAccount: {
    title: 'Download package',
    failureDetail: 'Any songs that arrived whole have been kept.',
  },
  saveFromAccount: {
    title: 'Download package',
    failureDetail: 'The package was not saved in full.',
  },
};

function TaskButton({
  task,
  action,
}: {
  task: PackageTaskState;
  action: PackageAction;
}): ReactNode {
  if (task.isRunning) return <Button kind="outline" label="Cancel" onPress={task.cancel} />;
  if (!task.error) return <Button label="Done" onPress={task.reset} />;
  const label = action.type === 'importFile' ? 'Choose another file' : 'Try again';
  return <Button label={label} onPress={() => task.start(action)} />;
}

/** The progress, error or result of `task`. Renders nothing while the task is idle. */
export function PackageTaskSheet({ task }: { task: PackageTaskState }): ReactNode {
  const { action, isRunning, progress, result, error } = task;
  if (!action) return null;
  const { title, failureDetail } = actionTexts[action.type];

  return (
    <Sheet
      title={title}
      onClose={isRunning ? task.cancel : task.reset}
      footer={<TaskButton task={task} action={action} />}
    >
      {isRunning && progress && (
        <Card style={styles.progress}>
          <AppText variant="row" numberOfLines={1}>
            {progress.label}
          </AppText>
          <ProgressBar label={title} fraction={progress.fraction} />
        </Card>
      )}
      {error && (
        <Banner
          status={getErrorCode(error) === 'cancelled' ? 'info' : 'error'}
          message={explain(error)}
          detail={failureDetail}
        />
      )}
      {result && 'importedItems' in result && <ImportedItemList items={result.importedItems} />}
      {result && 'files' in result && <SaveResult savedPackage={result} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.inner, padding: spacing.gutter },
});

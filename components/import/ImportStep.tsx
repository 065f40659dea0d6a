import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ProgressCard } from '@/components/ui/ProgressCard';
import type { FileImport } from '@/hooks/useFileImport';

import { ImportIntro } from './ImportIntro';
import { ImportLayout } from './ImportLayout';
import { ImportOutcomes } from './ImportOutcomes';
import { ImportPreview } from './ImportPreview';

/** Shows the current step: choosing files, progress, the preview or the outcomes. */
export function ImportStep({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { progress, isImporting, outcomes, sources, errorMessage, cancelTask } = fileImport;

  if (progress || isImporting) {
    return (
      <ImportLayout errorMessage={errorMessage}>
        {progress && (
          <ProgressCard
            label={`${isImporting ? 'Importing' : 'Reading'} ${progress.name}`}
            completedCount={progress.completedCount}
            totalCount={progress.totalCount}
          />
        )}
        <Button kind="outline" label="Cancel" onPress={cancelTask} />
      </ImportLayout>
    );
  }
  if (outcomes) return <ImportOutcomes fileImport={fileImport} outcomes={outcomes} />;
  if (sources.length > 0) return <ImportPreview fileImport={fileImport} />;
  return <ImportIntro fileImport={fileImport} />;
}

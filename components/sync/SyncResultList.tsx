import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowList } from '@/components/ui/RowList';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { countOf } from '@/lib/format';
import { selectFirstResults, sortResults, type SyncResult } from '@/lib/sync/syncResult';

import { SyncResultRow } from './SyncResultRow';

// A first sync has thousands of results, which need the sheet's virtualized list.
const maxInlineCount = 12;

export function SyncResultList({ results }: { results: readonly SyncResult[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Deferred, so that new rows render while a running sync waits for storage or the network.
  const deferredResults = useDeferredValue(results);
  const inlineResults = useMemo(
    () => selectFirstResults(deferredResults, maxInlineCount),
    [deferredResults],
  );
  const sheetResults = useMemo(
    () => (isSheetOpen ? sortResults(results) : []),
    [isSheetOpen, results],
  );
  if (results.length === 0) return null;

  return (
    <Section title="Results">
      {inlineResults.map((result) => (
        <SyncResultRow key={result.key} result={result} />
      ))}
      {results.length > maxInlineCount && (
        <Button
          kind="plain"
          size="compact"
          label={`Show all ${countOf(results.length, 'result')}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet tall title="Results" onClose={() => setIsSheetOpen(false)}>
          <RowList
            rows={sheetResults.map((result) => ({ id: result.key, result }))}
            renderRow={({ result }) => <SyncResultRow result={result} />}
            empty={null}
            columnStyle={{}}
          />
        </Sheet>
      )}
    </Section>
  );
}

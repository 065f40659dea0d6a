import type { RecordKind, RecordOf } from '@shared/records';
import { useState } from 'react';

import { useRecord } from './useRecords';

/** Like `useRecord`, but keeps the last live version after a deletion, so the editor stays open. */
export function useEditedRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordOf<Kind> | undefined {
  const record = useRecord(kind, id);
  const [lastLive, setLastLive] = useState(record);
  if (record && record !== lastLive) setLastLive(record);
  return record ?? (lastLive?.id === id ? lastLive : undefined);
}

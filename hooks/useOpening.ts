import { useEffect, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { useResume } from '@/contexts/ResumeContext';
import { isPointIn, openingAt } from '@/lib/stage/resumePoint';
import { findSet, type SetAddress, type SetProblem } from '@/lib/stage/stageSet';
import type { Opening } from '@/lib/stage/visits';
import { pageReload } from '@/services/pageReload';

/** Where a performance opens, settled once: item 1, or the saved place after Resume or a reload. */
export function useOpening(address: SetAddress, isResumed: boolean): Opening | SetProblem {
  const library = useLibrary();
  const { point } = useResume();
  useEffect(() => pageReload.forget(), []);

  const [opening] = useState(() => {
    const set = findSet(library, address);
    if (typeof set === 'string') return set;
    const shouldResume = isResumed || pageReload.path() === '/perform';
    const saved = shouldResume && point && isPointIn(address, point) && openingAt(library, point);
    return saved || { set, index: 0, page: 0 };
  });
  return opening;
}

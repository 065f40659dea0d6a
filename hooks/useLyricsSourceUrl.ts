import { useState } from 'react';

import { applyBodyChange, createSourceHistory } from '@/lib/import/web/sourceHistory';

interface LyricsSourceUrl {
  sourceUrl: string | undefined;
  recordImport: (url: string) => void;
}

/** Tracks `sourceUrl` through imports. Undoing an import reverts it, and redoing restores it. */
export function useLyricsSourceUrl(storedUrl: string | undefined, body: string): LyricsSourceUrl {
  const [state, setState] = useState(() => createSourceHistory(body, storedUrl));
  if (body !== state.body) setState(applyBodyChange(state, body));
  return {
    sourceUrl: state.sourceUrl,
    recordImport: (url) => setState({ ...state, pendingUrl: url }),
  };
}

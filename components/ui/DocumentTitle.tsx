import type { ReactNode } from 'react';

export interface DocumentTitleProps {
  /** Shown before the app's name. */
  title?: string;
}

/** A phone has no browser tab to title. */
export function DocumentTitle(_props: DocumentTitleProps): ReactNode {
  return null;
}

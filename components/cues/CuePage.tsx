import type { ReactNode } from 'react';

import { PagePreview } from '@/components/stage/PagePreview';
import type { CueEditor } from '@/hooks/useAutoTurnEditor';

export function CuePage({ editor }: { editor: CueEditor }): ReactNode {
  const { pages, pageIndex } = editor;
  const isLast = pageIndex === pages.length - 1;
  const hint = isLast ? 'Last page' : `Pedal or corner marks page ${pageIndex + 2}`;
  return <PagePreview pages={pages} pageIndex={pageIndex} hint={hint} />;
}

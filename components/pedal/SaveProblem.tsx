import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { PedalMapEditor } from '@/hooks/usePedalMapEditor';

export function SaveProblem({ editor }: { editor: PedalMapEditor }): ReactNode {
  const { map, save, problem } = editor;
  if (!problem) return null;
  return (
    <>
      <Banner
        status="error"
        message={problem}
        detail="These keys work until you close Footlines."
      />
      <Button
        kind="outline"
        size="compact"
        label="Try again"
        onPress={() => save(map, 'Pedal saved')}
      />
    </>
  );
}

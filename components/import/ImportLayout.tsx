import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

interface ImportLayoutProps extends ScreenProps {
  errorMessage: string | undefined;
}

export function ImportLayout({ errorMessage, pinned, ...screen }: ImportLayoutProps): ReactNode {
  return (
    <Screen
      {...screen}
      title="Import files"
      pinned={
        !!(errorMessage ?? pinned) && (
          <>
            {!!errorMessage && <Banner status="error" message={errorMessage} />}
            {pinned}
          </>
        )
      }
    />
  );
}

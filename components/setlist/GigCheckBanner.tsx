import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { countOf } from '@/lib/format';

interface GigCheckBannerProps {
  /** Undefined until the check has a result. */
  problemCount: number | undefined;
  onPress?: () => void;
}

export function GigCheckBanner({ problemCount, onPress }: GigCheckBannerProps): ReactNode {
  if (problemCount === undefined) return <Banner status="info" message="Checking this device…" />;
  if (problemCount === 0) return <Banner status="success" message="Ready on this device" />;
  const message = `${countOf(problemCount, 'thing')} to fix before the gig`;
  return <Banner status="warning" message={message} onPress={onPress} />;
}

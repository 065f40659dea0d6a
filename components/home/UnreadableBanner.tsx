import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLibrary } from '@/contexts/LibraryContext';
import { countOf } from '@/lib/format';

export function UnreadableBanner(): ReactNode {
  const { unreadable } = useLibrary();
  if (unreadable.length === 0) return null;
  return (
    <Banner
      status="warning"
      message={`${countOf(unreadable.length, 'item')} on this device could not be read`}
      detail={
        unreadable.includes('newerFormat')
          ? 'A newer Footlines has been used here. Update the app to see everything.'
          : 'The rest of your library is fine.'
      }
    />
  );
}

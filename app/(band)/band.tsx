import type { ReactNode } from 'react';

import { AccountNotices } from '@/components/account/AccountNotices';
import { BandCard } from '@/components/account/BandCard';
import { BandMenu } from '@/components/account/BandMenu';
import { PrivacyStatement } from '@/components/account/PrivacyStatement';
import { Screen } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';

export default function BandRoute(): ReactNode {
  return (
    <Screen title="Band" wide>
      <BandCard />
      <AccountNotices />
      <TwoPanes first={<BandMenu />} second={<PrivacyStatement />} />
    </Screen>
  );
}

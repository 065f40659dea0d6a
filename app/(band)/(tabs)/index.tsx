import type { ReactNode } from 'react';

import { AccountNotices } from '@/components/account/AccountNotices';
import { HomeButtons } from '@/components/home/HomeButtons';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PedalInvitation } from '@/components/home/PedalInvitation';
import { ResumeRow } from '@/components/home/ResumeRow';
import { SetlistToolbar } from '@/components/home/SetlistToolbar';
import { StartPlaybackButton } from '@/components/home/StartPlaybackButton';
import { SyncBanner } from '@/components/home/SyncBanner';
import { UnreadableBanner } from '@/components/home/UnreadableBanner';
import { UpdateBanner } from '@/components/home/UpdateBanner';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute(): ReactNode {
  return (
    <Screen wide>
      <HomeHeader />
      <SetlistToolbar />
      <ResumeRow />
      <SyncBanner />
      <StartPlaybackButton />
      <AccountNotices />
      <UnreadableBanner />
      <UpdateBanner />
      <HomeButtons />
      <PedalInvitation />
    </Screen>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';

import { WelcomeScreen } from './WelcomeScreen';

export function NeedsHttps(): ReactNode {
  return (
    <WelcomeScreen heading="This page needs https.">
      <Card>
        <IconTile icon={Lock} />
        <AppText variant="row">Open it at an address that begins with https://</AppText>
        <AppText tone="second">
          On plain http, Footlines cannot protect your password, store your tracks or keep the
          screen awake.
        </AppText>
        <AppText tone="second">
          If you run the server, turn https on, or open the page as localhost on the computer that
          serves it.
        </AppText>
      </Card>
    </WelcomeScreen>
  );
}

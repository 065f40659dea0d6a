import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DismissButton } from '@/components/ui/DismissButton';
import { IconTile } from '@/components/ui/IconTile';
import { MenuRow } from '@/components/ui/MenuRow';
import { spacing } from '@/constants/layout';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { acknowledgeRecoveryState } from '@/lib/account/accountActions';

import { NewCodeSheet } from './NewCodeSheet';
import { RecoveryCodePanel } from './RecoveryCodePanel';

/** Renders the action that the current `RecoveryState` requires, if any. */
export function RecoveryCard(): ReactNode {
  const { accountStore } = useAccount();
  const { recovery } = useBand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {recovery.kind === 'unsaved' && (
        <Card style={styles.card}>
          <View style={styles.heading}>
            <IconTile icon={KeyRound} />
            <View style={styles.textColumn}>
              <AppText role="heading" aria-level={2} variant="row">
                Keep your recovery code
              </AppText>
              <AppText variant="detail" tone="second">
                With no e-mail, it is the only way back in if the password is forgotten.
              </AppText>
            </View>
          </View>
          <RecoveryCodePanel code={recovery.code} />
        </Card>
      )}
      {recovery.kind === 'needed' && (
        <MenuRow
          icon={KeyRound}
          iconTone="warning"
          title="Get a recovery code"
          detail="Without one, a forgotten password locks the band out"
          chevron
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {recovery.kind === 'replaced' && (
        <MenuRow
          icon={KeyRound}
          iconTone="warning"
          title="The recovery code was replaced"
          detail="Another device made a new one. The old code no longer works."
          actions={<DismissButton onPress={() => void acknowledgeRecoveryState(accountStore)} />}
        />
      )}
      {isSheetOpen && <NewCodeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Matches the horizontal padding of `MenuRow`, so the icons align.
  card: { padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  textColumn: { flex: 1, gap: 2 },
});

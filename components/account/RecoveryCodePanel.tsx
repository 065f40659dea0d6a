import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, paperPalette } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { useCodeSharing } from '@/hooks/useCodeSharing';
import { acknowledgeRecoveryState } from '@/lib/account/accountActions';

interface RecoveryCodePanelProps {
  code: string;
  onSaved?: () => void;
}

/** Displays `code` with copy, share and acknowledge buttons. */
export function RecoveryCodePanel({ code, onSaved }: RecoveryCodePanelProps): ReactNode {
  const { accountStore } = useAccount();
  const { copyCode, shareCode } = useCodeSharing(useBand().bandName, code);

  function acknowledgeCode(): void {
    onSaved?.();
    void acknowledgeRecoveryState(accountStore);
  }

  const action = { size: 'compact', style: styles.action } as const;
  return (
    <View style={styles.wrapRow}>
      <View style={styles.codeBox}>
        <AppText selectable testID="recovery-code" variant="row" style={styles.code}>
          {code}
        </AppText>
      </View>
      <View style={[styles.wrapRow, styles.actions]}>
        <Button {...action} kind="tinted" icon={Copy} label="Copy" onPress={copyCode} />
        {shareCode && (
          <Button {...action} kind="tinted" icon={Share} label="Share" onPress={shareCode} />
        )}
        <Button
          {...action}
          kind="outline"
          icon={Check}
          label="It’s saved"
          onPress={acknowledgeCode}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
  codeBox: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    justifyContent: 'center',
    minHeight: sizes.target,
    padding: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: paperPalette.outline,
    backgroundColor: colors.card,
  },
  code: { textAlign: 'center', letterSpacing: 0.5 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  action: { flexGrow: 1, paddingHorizontal: spacing.inner },
});

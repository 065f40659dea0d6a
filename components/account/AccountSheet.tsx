import { useIsMutating } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { accountMutation } from '@/hooks/useAccountForm';

export interface ClosableProps {
  onClose: () => void;
}

interface AccountSheetProps extends PropsWithChildren, ClosableProps {
  title: string;
  /** Describes the action or its result. */
  summary: string;
}

/**
 * Ignores `onClose` while an account mutation is pending, so its result is always displayed.
 * A result that replaces a form needs its own `key`: only a newly mounted sheet takes focus.
 */
export function AccountSheet({ title, summary, onClose, children }: AccountSheetProps): ReactNode {
  const isBusy = useIsMutating(accountMutation) > 0;
  return (
    <Sheet title={title} onClose={() => !isBusy && onClose()}>
      <View style={styles.content}>
        <AppText tone="second">{summary}</AppText>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
});

import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useAccount, useBand } from '@/contexts/AccountContext';
import { explain } from '@/lib/refusal';

export function AccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { bandName, createdAt } = useBand();
  const signOut = useMutation({ mutationFn: useAccount().signOut });

  return (
    <Sheet title="Band account" onClose={onClose}>
      <Card style={styles.band}>
        <IconTile icon={Users} filled />
        <View style={styles.names}>
          <AppText selectable variant="barTitle">
            {bandName}
          </AppText>
          <AppText variant="detail" tone="second">
            Created {dayjs(createdAt).format('D MMMM YYYY')}
          </AppText>
        </View>
      </Card>
      {signOut.isError && <Banner status="error" message={explain(signOut.error)} />}
      <Button
        kind="outline"
        icon={LogOut}
        label="Sign out"
        busy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
      <AppText variant="detail" tone="second" style={styles.note}>
        Only this device is signed out, and your songs stay on it. Getting back to them takes the
        password and a connection.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.row },
  names: { flex: 1, gap: 2 },
  note: { textAlign: 'center' },
});

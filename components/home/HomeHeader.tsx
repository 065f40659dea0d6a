import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Wordmark } from '@/components/ui/Wordmark';
import { spacing } from '@/constants/layout';
import { useBand } from '@/contexts/AccountContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';

export function HomeHeader(): ReactNode {
  const { bandName } = useBand();
  // On a wide screen the rail carries the wordmark.
  const hasRail = useBreakpoint() === 'wide';

  return (
    <View style={styles.header}>
      <View style={styles.names}>
        {!hasRail && <Wordmark size={28} />}
        <AppText
          role="heading"
          numberOfLines={1}
          variant={hasRail ? 'largeTitle' : 'detail'}
          tone={hasRail ? 'text' : 'second'}
        >
          {bandName}
        </AppText>
      </View>
      <IconButton icon={Users} label="Band account" onPress={() => router.navigate('/band')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inner,
    paddingTop: spacing.gutter,
  },
  names: { flex: 1 },
});

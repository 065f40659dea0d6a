import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { paperPalette } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { WelcomeScreen, type WelcomeScreenProps } from './WelcomeScreen';

export function SignedOutScreen({ children, ...screen }: WelcomeScreenProps): ReactNode {
  // An unfocused screen stays mounted, and a password manager could autofill its hidden fields.
  const isFocused = useIsFocused();
  return (
    <WelcomeScreen {...screen}>
      {isFocused && children}
      <View style={styles.promise}>
        <ShieldCheck color={paperPalette.second} size={16} />
        <AppText variant="detail" tone="second" style={styles.promiseText}>
          One login for the band. No e-mail, no names.
        </AppText>
      </View>
    </WelcomeScreen>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.inner,
  },
  promiseText: { flexShrink: 1 },
});

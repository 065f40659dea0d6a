import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { spacing } from '@/constants/layout';

export interface WelcomeScreenProps extends PropsWithChildren {
  heading: string;
  documentTitle?: string;
}

/** The wordmark over one narrow column: the frame of every screen that comes before Home. */
export function WelcomeScreen({ heading, documentTitle, children }: WelcomeScreenProps): ReactNode {
  return (
    <Screen documentTitle={documentTitle}>
      <View style={styles.column}>
        <View style={styles.masthead}>
          <Wordmark />
          <AppText role="heading" tone="second" style={styles.heading}>
            {heading}
          </AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 14,
    paddingTop: spacing.section,
    paddingHorizontal: spacing.section - spacing.gutter,
  },
  masthead: { alignItems: 'center', gap: 6, marginBottom: spacing.section },
  heading: { textAlign: 'center' },
});

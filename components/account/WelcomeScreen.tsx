import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { spacing } from '@/constants/layout';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

export interface WelcomeScreenProps extends PropsWithChildren {
  heading: string;
  documentTitle?: string;
}

/** The wordmark and one narrow column: the frame of every screen that comes before Home. */
export function WelcomeScreen({ heading, documentTitle, children }: WelcomeScreenProps): ReactNode {
  const isLandscapePhone = useIsLandscapePhone();
  return (
    <Screen documentTitle={documentTitle}>
      <View style={[styles.layout, isLandscapePhone && styles.landscapeLayout]}>
        <View style={[styles.masthead, isLandscapePhone && styles.fill]}>
          <Wordmark />
          <AppText role="heading" tone="second" style={styles.heading}>
            {heading}
          </AppText>
        </View>
        <View style={[styles.content, isLandscapePhone && styles.fill]}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 38,
    paddingTop: spacing.section,
    paddingHorizontal: spacing.section - spacing.gutter,
  },
  landscapeLayout: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  masthead: { alignItems: 'center', gap: 6 },
  content: { gap: 14 },
  heading: { textAlign: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { useOpenQuestion } from '@/contexts/ConfirmContext';
import { PaletteContext } from '@/contexts/PaletteContext';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

import { AppText } from './AppText';
import { Button } from './Button';
import { FocusableScrollView } from './FocusableScrollView';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

/** A longer title is set in smaller type, so that the message stays visible on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 60;

/** Shows the question that `useConfirm` asked. Long text scrolls; the buttons stay visible. */
export function ConfirmDialog(): ReactNode {
  const { question, answer } = useOpenQuestion();
  const isLandscapePhone = useIsLandscapePhone();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', palette } = question;
  const buttonStyle = isLandscapePhone && styles.fill;

  return (
    <PaletteContext value={palette}>
      <Overlay
        role="alertdialog"
        label={title}
        placement="centre"
        onClose={() => answer(false)}
        style={!isLandscapePhone && styles.narrowDialog}
      >
        <FocusableScrollView contentContainerStyle={styles.content}>
          <OverlayHeading style={title.length > MAX_LARGE_TITLE_LENGTH && typography.barTitle}>
            {title}
          </OverlayHeading>
          <AppText tone="second">{message}</AppText>
        </FocusableScrollView>
        <View style={[styles.buttons, isLandscapePhone && styles.buttonRow]}>
          <Button label={confirmLabel} onPress={() => answer(true)} style={buttonStyle} />
          <Button
            kind="outline"
            label={cancelLabel}
            onPress={() => answer(false)}
            style={buttonStyle}
          />
        </View>
      </Overlay>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  narrowDialog: { maxWidth: 380 },
  content: { gap: spacing.row, padding: spacing.section, paddingBottom: 0 },
  buttons: { gap: spacing.row, padding: spacing.section, paddingTop: 20 },
  buttonRow: { flexDirection: 'row' },
  fill: { flex: 1 },
});

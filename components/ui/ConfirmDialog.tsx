import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useOpenQuestion } from '@/contexts/ConfirmContext';
import { PaletteContext } from '@/contexts/PaletteContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** Shows the question that `useConfirm` asked. */
export function ConfirmDialog(): ReactNode {
  const { question, answer } = useOpenQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', palette } = question;

  return (
    <PaletteContext value={palette}>
      <Overlay
        role="alertdialog"
        label={title}
        placement="centre"
        onClose={() => answer(false)}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText tone="second" style={styles.message}>
            {message}
          </AppText>
          <Button label={confirmLabel} onPress={() => answer(true)} />
          <Button kind="outline" label={cancelLabel} onPress={() => answer(false)} />
        </ScrollView>
      </Overlay>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 380 },
  content: { gap: spacing.row, padding: spacing.section },
  message: { marginBottom: spacing.inner },
});

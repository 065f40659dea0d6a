import Footprints from 'lucide-react-native/icons/footprints';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, paperPalette, tint } from '@/constants/colors';
import { cornerZonePercent, spacing } from '@/constants/layout';
import type { CueEditor } from '@/hooks/useAutoTurnEditor';
import { useCornerClearance } from '@/hooks/useCornerClearance';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';

import { ShiftSheet } from './ShiftSheet';

interface CueFooterProps {
  editor: CueEditor;
  showsCorner: boolean;
}

/** As tall as the corner zone, so that no cue's buttons can scroll under it. */
export function CueFooter({ editor, showsCorner }: CueFooterProps): ReactNode {
  const { draft, cuesMs, edit } = editor;
  const minHeight = useCornerClearance();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isShifting, setIsShifting] = useState(false);

  return (
    <>
      {!isKeyboardOpen && (
        <View style={[styles.footer, { minHeight }]}>
          <View style={[styles.buttons, { marginBottom: bottom }]}>
            <Button
              kind="outline"
              size="compact"
              icon={Undo2}
              label="Undo last"
              disabled={!draft.before}
              onPress={() => edit({ type: 'undo' })}
              style={styles.button}
            />
            <Button
              kind="outline"
              size="compact"
              icon={MoveHorizontal}
              label="Shift all"
              disabled={cuesMs.length === 0}
              onPress={() => setIsShifting(true)}
              style={styles.button}
            />
          </View>
          {showsCorner && (
            <View aria-hidden style={[styles.corner, { paddingBottom: bottom }]}>
              <Footprints color={colors.crimsonDeep} size={20} />
              <AppText variant="tab" maxFontSizeMultiplier={1.3} style={styles.cornerLabel}>
                Mark
              </AppText>
            </View>
          )}
        </View>
      )}
      {isShifting && (
        <ShiftSheet
          rows={draft.rows}
          onShift={(byMs) => edit({ type: 'shift', byMs })}
          onClose={() => setIsShifting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: paperPalette.rule },
  buttons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 4,
  },
  button: { flex: 1, maxWidth: 220, paddingHorizontal: spacing.row },
  corner: {
    width: `${cornerZonePercent}%`,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: tint(colors.crimson, 0.1),
  },
  cornerLabel: { color: colors.crimsonDeep },
});

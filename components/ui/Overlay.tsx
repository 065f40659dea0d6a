import { Portal } from '@rn-primitives/portal';
import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { PaletteContext, usePalette } from '@/contexts/PaletteContext';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import { useModalLayer } from '@/hooks/useOverlays';

interface OverlayProps extends PropsWithChildren {
  label: string;
  role: 'dialog' | 'alertdialog';
  placement: 'bottom' | 'centre';
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A panel over the whole app. Not a `Modal`, which on Android takes the pedal's keys away. */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  const palette = usePalette();
  return (
    <Portal name={id}>
      <PaletteContext key={id} value={palette}>
        <PedalArea>
          <OverlayLayer {...props} />
        </PedalArea>
      </PaletteContext>
    </Portal>
  );
}

function OverlayLayer({
  label,
  role,
  placement,
  onClose,
  style,
  children,
}: OverlayProps): ReactNode {
  const layer = useModalLayer(onClose);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isBottom = placement === 'bottom';
  const isLandscapePhone = useIsLandscapePhone();
  const verticalMargin = isLandscapePhone ? spacing.row : spacing.gutter;
  const isKeyboardOpen = useIsKeyboardOpen();
  // An open keyboard already covers the home indicator or navigation bar.
  const bottomInset = isKeyboardOpen ? 0 : insets.bottom;
  const sheetPadding = {
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const drop = useSharedValue(isBottom ? 160 : 24);
  useEffect(() => drop.set(withSpring(0, { duration: 220, dampingRatio: 1 })), [drop]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <View ref={layer} tabIndex={-1} accessibilityViewIsModal style={styles.layer}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        focusable={false}
        // A tap that is meant to hide the keyboard must not discard the typed text.
        onPress={isKeyboardOpen ? Keyboard.dismiss : onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, styles[placement], { paddingTop: insets.top + verticalMargin }]}
      >
        <Animated.View
          role={role}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            { backgroundColor: palette.page, borderColor: palette.rule },
            isBottom
              ? [styles.sheet, sheetPadding]
              : [
                  styles.dialog,
                  isLandscapePhone && styles.wideDialog,
                  { marginBottom: bottomInset + verticalMargin },
                ],
            style,
            rising,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, cursor: 'auto' },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  centre: { justifyContent: 'center', paddingHorizontal: spacing.section },
  panel: { width: '100%', flexShrink: 1, overflow: 'hidden' },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, borderTopWidth: 1 },
  dialog: { maxWidth: 520, borderRadius: radii.dialog, borderWidth: 1 },
  wideDialog: { maxWidth: 620 },
});

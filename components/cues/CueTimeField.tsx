import type { ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { usePalette } from '@/contexts/PaletteContext';
import type { DraftCue } from '@/lib/cues/cueDraft';
import { formatCueTime } from '@/lib/cues/cueTime';

const WIDTH = 78;
const MAX_FONT_SCALE = 2;

interface CueTimeFieldProps {
  label: string;
  cue: DraftCue;
  isAtFault: boolean;
  isTyping: boolean;
  onTypingChange: (isTyping: boolean) => void;
  onChangeText: (text: string) => void;
}

/** A cue's time: a crimson badge that becomes a field when it is tapped. */
export function CueTimeField({
  label,
  cue,
  isAtFault,
  isTyping,
  onTypingChange,
  onChangeText,
}: CueTimeFieldProps): ReactNode {
  const palette = usePalette();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isOpen = isTyping || cue.ms === undefined;

  return (
    <View>
      <View style={[styles.badge, isOpen && { backgroundColor: palette.control }]} />
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={isAtFault}
          value={isTyping || cue.ms === undefined ? cue.text : formatCueTime(cue.ms)}
          placeholder="0:00.0"
          placeholderTextColor={palette.muted}
          autoFocus={cue.text === ''}
          selectTextOnFocus
          // The number pads have no colon. Android, which lacks this one, shows its full keyboard.
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          autoComplete="off"
          maxLength={12}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => onTypingChange(true)}
          onBlur={() => onTypingChange(false)}
          onChangeText={onChangeText}
          style={[styles.input, { width: WIDTH * scale }, isOpen && { color: palette.text }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    width: '100%',
    borderRadius: radii.badge,
    borderWidth: 2,
    borderColor: colors.crimson,
    backgroundColor: colors.crimson,
  },
  // The badge shows focus, so the browser's own outline is taken away.
  input: {
    ...typography.badge,
    minHeight: sizes.target,
    padding: 0,
    textAlign: 'center',
    color: colors.onCrimson,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

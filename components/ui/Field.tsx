import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { typography } from '@/constants/typography';
import { usePalette } from '@/contexts/PaletteContext';

import { FieldFrame } from './FieldFrame';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose icon and placeholder already say what it is. */
  hideLabel?: boolean;
  icon?: LucideIcon;
  /** A control at the field's end, such as "show password". */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  round?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon,
  trailing,
  hint,
  error,
  round,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      {...{ icon, trailing, hint, error, round, isFocused }}
    >
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholder={hideLabel ? label : undefined}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: input.readOnly ? palette.muted : palette.text }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows focus, so the browser's own outline is taken away.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

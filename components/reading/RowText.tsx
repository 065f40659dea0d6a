import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

export interface RowTextProps extends Pick<TextProps, 'style' | 'children'> {
  rightToLeft?: boolean;
}

/**
 * Text that stays on one row. Its size already allows for the system's text size. Its width was
 * summed from single letters, so a row that comes out a little wider shrinks and loses nothing.
 */
export function RowText({ rightToLeft, style, children }: RowTextProps): ReactNode {
  return (
    <Text adjustsFontSizeToFit numberOfLines={1} allowFontScaling={false} style={style}>
      {/* Android takes a row's direction from its first letter, which may be a foreign word's. */}
      {rightToLeft && '\u200F'}
      {children}
    </Text>
  );
}

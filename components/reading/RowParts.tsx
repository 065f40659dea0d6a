import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';

export { Text as Run, View as Stack } from 'react-native';

export interface PartProps {
  /** One flat object, of properties that CSS spells the same way. */
  style: TextStyle;
  children: ReactNode;
}

export interface RowTextProps extends PartProps {
  rightToLeft?: boolean;
  tight: boolean;
}

/**
 * Text that stays on one row. Its size already allows for the system's text size. Its width was
 * summed from single letters, so a tight row may shrink if it comes out wider. Only those do,
 * because Android lays out such a text many times over.
 */
export function RowText({ rightToLeft, tight, style, children }: RowTextProps): ReactNode {
  return (
    <Text adjustsFontSizeToFit={tight} numberOfLines={1} allowFontScaling={false} style={style}>
      {/* A phone takes a row's direction from its first letter, which may be a foreign word's. */}
      {rightToLeft && '\u200F'}
      {children}
    </Text>
  );
}

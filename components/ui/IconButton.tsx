import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';

import type { Tone } from './AppText';
import { frostedSurface } from './Card';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** `round` stands on the page, `tile` on a card, and `bare` has no surface. */
  kind?: 'round' | 'tile' | 'bare';
  tone?: Tone;
}

export function IconButton({
  icon: Icon,
  label,
  kind = 'round',
  tone = 'text',
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const color = palette[tone];
  // A recycled list row changes only `label` and `onPress`, so its SVG need not render again.
  const icon = useMemo(() => <Icon color={color} size={20} />, [Icon, color]);
  return (
    <Tappable
      aria-label={label}
      style={[
        styles.button,
        kind === 'round' && [styles.round, frostedSurface(palette)],
        kind === 'tile' && { backgroundColor: palette.control },
        style,
      ]}
      {...rest}
    >
      {icon}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
});

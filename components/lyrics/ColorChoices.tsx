import { lyricColorNames, type LyricColor } from '@shared/lyricsDocument';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { colors, lyricColors, paperPalette } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';

const labels: Record<LyricColor, string> = {
  red: 'Red',
  gold: 'Gold',
  green: 'Green',
  blue: 'Blue',
  purple: 'Purple',
};

interface ColorChoicesProps {
  chosen?: LyricColor;
  onChoose: (color?: LyricColor) => void;
}

export function ColorChoices({ chosen, onChoose }: ColorChoicesProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Colours" style={styles.row}>
      {[undefined, ...lyricColorNames].map((name) => {
        const label = name ? labels[name] : 'No colour';
        const backgroundColor = name ? lyricColors[name].editor : paperPalette.text;
        return (
          <Tappable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={name === chosen}
            style={styles.target}
            onPress={() => onChoose(name)}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              {name === chosen && <Check color={colors.card} size={16} strokeWidth={3} />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { width: sizes.target, height: sizes.target, padding: 8, borderRadius: radii.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

import Minus from 'lucide-react-native/icons/minus';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { sizes, spacing } from '@/constants/layout';
import { usePalette } from '@/contexts/PaletteContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CueEdit, DraftCue } from '@/lib/cues/cueDraft';
import { TENTH_MS } from '@/lib/cues/cueTime';

import { CueTimeField } from './CueTimeField';

interface CueRowProps {
  row: number;
  cue: DraftCue;
  /** The opening words of the page that the cue turns to. */
  firstLine: string;
  problem: string | undefined;
  onEdit: (edit: CueEdit) => void;
  /** Undefined while there is no track to play. */
  onPlayFrom: ((positionMs: number) => void) | undefined;
}

export function CueRow({
  row,
  cue,
  firstLine,
  problem,
  onEdit,
  onPlayFrom,
}: CueRowProps): ReactNode {
  const { accent, error } = usePalette();
  const [isTyping, setIsTyping] = useState(false);
  const page = row + 2;
  const canPlay = !!onPlayFrom && cue.ms !== undefined;
  // A half-typed time breaks a rule too, so its message is only a hint until the field is left.
  const isAtFault = !!problem && !isTyping;
  useAnnouncement(isAtFault ? problem : undefined);
  const nudge = (byMs: number): void => onEdit({ type: 'nudge', row, byMs });

  return (
    <Card
      testID="cue-row"
      style={[styles.card, isAtFault && { borderColor: error, borderTopColor: error }]}
    >
      <View style={styles.line}>
        <CueTimeField
          label={`Cue time for page ${page}`}
          cue={cue}
          isAtFault={isAtFault}
          isTyping={isTyping}
          onTypingChange={setIsTyping}
          onChangeText={(text) => onEdit({ type: 'type', row, text })}
        />
        <Tappable
          aria-label={`Play from page ${page}`}
          disabled={!canPlay}
          onPress={() => cue.ms !== undefined && onPlayFrom?.(cue.ms)}
          style={styles.words}
        >
          <View style={styles.together}>
            <AppText variant="row">Page {page}</AppText>
            {canPlay && <Play color={accent} fill={accent} size={11} />}
          </View>
          {!!firstLine && (
            <AppText variant="detail" tone="second" numberOfLines={1} style={styles.firstLine}>
              {firstLine}
            </AppText>
          )}
        </Tappable>
        <View style={styles.together}>
          <IconButton
            kind="tile"
            tone="accent"
            icon={Minus}
            label={`Turn to page ${page} 0.1 s earlier`}
            disabled={!cue.ms}
            onPress={() => nudge(-TENTH_MS)}
          />
          <IconButton
            kind="tile"
            tone="accent"
            icon={Plus}
            label={`Turn to page ${page} 0.1 s later`}
            disabled={cue.ms === undefined}
            onPress={() => nudge(TENTH_MS)}
          />
          <IconButton
            kind="bare"
            tone="muted"
            icon={X}
            label={`Remove the cue for page ${page}`}
            onPress={() => onEdit({ type: 'remove', row })}
          />
        </View>
      </View>
      {!!problem && (
        <AppText
          role={isAtFault ? 'alert' : undefined}
          aria-live={isAtFault ? 'assertive' : undefined}
          variant="detail"
          tone={isAtFault ? 'error' : 'second'}
          style={styles.problem}
        >
          {problem}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.row, paddingLeft: spacing.inner, paddingRight: 0, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.row,
  },
  // Full opacity even when it cannot play: the words still say which page this is.
  words: { flex: 1, minWidth: 76, minHeight: sizes.target, justifyContent: 'center', opacity: 1 },
  together: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  firstLine: { paddingRight: spacing.row },
  problem: { paddingRight: spacing.inner, paddingBottom: 2 },
});

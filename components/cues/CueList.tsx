import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/layout';
import type { CueEditor } from '@/hooks/useAutoTurnEditor';
import { openingWords } from '@/lib/lyrics/openingWords';

import { CueRow } from './CueRow';

export function CueList({ editor }: { editor: CueEditor }): ReactNode {
  const { pages, problems, transport, edit } = editor;
  const { rows } = editor.draft;

  return (
    <Section title={`Cues · ${rows.length} of ${pages.length - 1}`}>
      {rows.length === 0 && (
        <Card style={styles.empty}>
          <AppText variant="row">No cues yet</AppText>
          <AppText variant="detail" tone="second">
            While the track plays, press the pedal or tap the lower-right corner wherever the page
            should turn.
          </AppText>
        </Card>
      )}
      {rows.map((cue, row) => (
        <CueRow
          key={row}
          row={row}
          cue={cue}
          firstLine={openingWords(pages[row + 1] ?? [])}
          problem={problems.find((problem) => problem.row === row)?.message}
          onEdit={edit}
          onPlayFrom={transport.player ? transport.playFrom : undefined}
        />
      ))}
      <View style={styles.actions}>
        <Button
          kind="tinted"
          size="pill"
          icon={Plus}
          label="Add cue"
          // One too many is let in, since its row explains the limit.
          disabled={rows.length >= pages.length}
          onPress={() => edit({ type: 'add' })}
        />
        {rows.length > 0 && (
          <Button
            kind="plain"
            size="pill"
            label="Clear all"
            onPress={() => edit({ type: 'clear' })}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.row,
  },
});

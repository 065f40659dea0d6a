import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConfirm } from '@/contexts/ConfirmContext';
import type { PedalMapEditor } from '@/hooks/usePedalMapEditor';
import { keyLabel } from '@/lib/pedal/keyNames';
import { defaultPedalMap, isUntouched, pedalActions, type PedalAction } from '@/lib/pedal/pedalMap';
import { actionLabel } from '@/lib/pedal/pedalWords';

import { ActionKeysSheet } from './ActionKeysSheet';
import { KeyCap } from './KeyCap';
import { TwoSwitchRow } from './TwoSwitchRow';

export function KeyMapping({ editor }: { editor: PedalMapEditor }): ReactNode {
  const { map, save } = editor;
  const confirm = useConfirm();
  const [editing, setEditing] = useState<PedalAction>();

  async function reset(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Reset the pedal?',
      message: 'This device goes back to the default keys and forgets how your pedal was set up.',
      confirmLabel: 'Reset',
    });
    if (isConfirmed) save(defaultPedalMap, 'Back to the default keys');
  }

  return (
    <Section title="Key mapping">
      {pedalActions.map((action) => (
        <MenuRow
          key={action}
          title={actionLabel(action)}
          aria-label={`${actionLabel(action)}: ${map[action].map(keyLabel).join(', ') || 'no key'}`}
          chevron
          onPress={() => setEditing(action)}
          trailing={
            <View style={styles.caps}>
              {map[action].map((key) => (
                <KeyCap key={key} name={key} />
              ))}
              {map[action].length === 0 && <Badge tone="warning" label="No key" />}
            </View>
          }
        />
      ))}
      <TwoSwitchRow
        canHold={map.canHold}
        value={map.isTwoSwitch}
        onChange={(isTwoSwitch) => save({ ...map, isTwoSwitch })}
      />
      <SwitchRow
        title="Pedal cannot hold"
        detail="Previous, then quickly Next, opens a song or setlist."
        value={!map.canHold}
        onChange={(cannotHold) => save({ ...map, canHold: !cannotHold })}
      />
      <Button
        kind="plain"
        size="compact"
        icon={RotateCcw}
        label="Reset to defaults"
        disabled={isUntouched(map)}
        onPress={() => void reset()}
      />
      {editing && (
        <ActionKeysSheet action={editing} editor={editor} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  caps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
    maxWidth: '54%',
  },
});

import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyLearning } from '@/hooks/useKeyLearning';
import type { PedalMapEditor } from '@/hooks/usePedalMapEditor';
import { commonPedalKeys, keyCapLabel, keyLabel, reservedAs } from '@/lib/pedal/keyNames';
import { actionOfKey, assignKey, type PedalAction } from '@/lib/pedal/pedalMap';
import { actionLabel, explainReserved } from '@/lib/pedal/pedalWords';

import { ListeningCard } from './ListeningCard';
import { SaveProblem } from './SaveProblem';

interface ActionKeysSheetProps {
  action: PedalAction;
  editor: PedalMapEditor;
  onClose: () => void;
}

/** One action's keys. A key that another action has is moved only when asked. */
export function ActionKeysSheet({ action, editor, onClose }: ActionKeysSheetProps): ReactNode {
  const { map, save } = editor;
  const label = actionLabel(action);
  const [{ message, keyToMove }, say] = useState<{ message: string; keyToMove?: string }>({
    message: `Press the switch you want for ${label}.`,
  });
  useAnnouncement(message);

  function add(key: string): void {
    save(assignKey(map, key, action));
    say({ message: `${keyLabel(key)} is now ${label}.` });
  }

  function remove(key: string): void {
    save(assignKey(map, key, undefined));
    say({ message: `${keyLabel(key)} is no longer ${label}.` });
  }

  function offer(key: string): void {
    const owner = actionOfKey(map, key);
    if (reservedAs(key)) say({ message: explainReserved(key) });
    else if (!owner) add(key);
    else {
      say({
        message: `${keyLabel(key)} is already ${actionLabel(owner)}.`,
        keyToMove: owner === action ? undefined : key,
      });
    }
  }
  useKeyLearning(offer);

  const otherKeys = commonPedalKeys.filter((key) => !map[action].includes(key));

  return (
    <Sheet
      title={`Keys for ${label}`}
      onClose={onClose}
      footer={
        keyToMove ? (
          <Button
            label={`Move ${keyCapLabel(keyToMove)} to ${label}`}
            onPress={() => add(keyToMove)}
          />
        ) : (
          <Button kind="outline" label="Done" onPress={onClose} />
        )
      }
    >
      <SaveProblem editor={editor} />
      <ListeningCard title="Add a key">
        <AppText aria-live="polite">{message}</AppText>
      </ListeningCard>
      {map[action].map((key) => (
        <MenuRow
          key={key}
          title={keyLabel(key)}
          actions={
            <IconButton
              kind="bare"
              tone="second"
              icon={X}
              label={`Remove ${keyLabel(key)}`}
              onPress={() => remove(key)}
            />
          }
        />
      ))}
      {map[action].length === 0 && (
        <Banner status="warning" message={`${label} has no key, so no switch does it.`} />
      )}
      {otherKeys.length > 0 && (
        <Section title="Or choose a key">
          <View style={styles.choices}>
            {otherKeys.map((key) => (
              <Button
                key={key}
                kind="tinted"
                size="pill"
                label={keyCapLabel(key)}
                onPress={() => offer(key)}
              />
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
});

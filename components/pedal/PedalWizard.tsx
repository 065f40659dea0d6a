import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/layout';
import { usePrefs } from '@/contexts/PrefsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePedalLesson } from '@/hooks/usePedalLesson';
import type { PedalMapEditor } from '@/hooks/usePedalMapEditor';
import { taughtMap, wantedAction } from '@/lib/pedal/lesson';

import { LessonResult } from './LessonResult';
import { LessonStep } from './LessonStep';
import { TwoSwitchRow } from './TwoSwitchRow';

interface PedalWizardProps {
  editor: PedalMapEditor;
  onClose: () => void;
}

/** Learns a pedal in three presses, shows what would change, and changes nothing until Save. */
export function PedalWizard({ editor, onClose }: PedalWizardProps): ReactNode {
  const { prefs, updatePrefs } = usePrefs();
  const [lesson, dispatch] = usePedalLesson();
  const [wantsProfile, setWantsProfile] = useState(true);
  const [stageGuard, setStageGuard] = useState(prefs.stageGuard);
  const wanted = wantedAction(lesson);
  useAnnouncement(lesson.problem);

  function save(): void {
    const isTwoSwitch = lesson.hasTwoSwitches && wantsProfile;
    editor.save({ ...taughtMap(editor.map, lesson), isTwoSwitch }, 'Pedal saved. Try each switch.');
    if (stageGuard !== prefs.stageGuard) updatePrefs({ stageGuard });
    onClose();
  }

  const restart = lesson.keys.length > 0 && (
    <Button
      kind="plain"
      size={wanted ? 'compact' : 'full'}
      label="Start again"
      onPress={() => dispatch({ type: 'restart' })}
    />
  );

  return (
    <Sheet
      title="Set up my pedal"
      onClose={onClose}
      footer={
        !wanted && (
          <View style={styles.buttons}>
            {restart}
            <Button label="Save" onPress={save} style={styles.fill} />
          </View>
        )
      }
    >
      {!!lesson.problem && <Banner status="warning" message={lesson.problem} />}
      {wanted ? (
        <>
          <LessonStep lesson={lesson} wanted={wanted} dispatch={dispatch} />
          {restart}
        </>
      ) : (
        <>
          <LessonResult map={editor.map} lesson={lesson} dispatch={dispatch} />
          <Section title="On stage">
            {lesson.hasTwoSwitches && (
              <TwoSwitchRow
                canHold={lesson.canHold}
                value={wantsProfile}
                onChange={setWantsProfile}
              />
            )}
            <SwitchRow
              title="Stage guard"
              detail="Recommended. Stopping or leaving a playing song takes two presses."
              value={stageGuard}
              onChange={setStageGuard}
            />
          </Section>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.row },
  fill: { flex: 1 },
});

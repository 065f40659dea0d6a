import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';
import type { Lesson, LessonEvent } from '@/lib/pedal/lesson';
import { pedalActions, type PedalAction } from '@/lib/pedal/pedalMap';

import { KeyCap } from './KeyCap';
import { ListeningCard } from './ListeningCard';
import { SwitchLamps } from './SwitchLamps';

const prompts = {
  next: {
    ask: 'Press and hold the switch for the next page',
    hint: 'Usually the right one. If nothing happens, pair the pedal first.',
  },
  holding: { ask: 'Keep holding…', hint: 'Finding out whether your pedal can hold a key.' },
  prev: { ask: 'Now press the switch for the previous page', hint: 'Usually the left one.' },
  playStop: {
    ask: 'Press the switch to play and stop the track',
    hint: 'Only two switches? Press Next again.',
  },
};

interface LessonStepProps {
  lesson: Lesson;
  wanted: PedalAction;
  dispatch: Dispatch<LessonEvent>;
}

export function LessonStep({ lesson, wanted, dispatch }: LessonStepProps): ReactNode {
  const isLandscapePhone = useIsLandscapePhone();
  const shown = lesson.isTestingHold ? 'next' : wanted;
  const { ask, hint } = prompts[lesson.isTestingHold ? 'holding' : wanted];
  useAnnouncement(`${ask}. ${hint}`);

  function renderLearntKey(action: PedalAction): ReactNode {
    const key = lesson.keys[pedalActions.indexOf(action)];
    return <View style={styles.capPlace}>{!!key && <KeyCap name={key} />}</View>;
  }

  return (
    <>
      <ListeningCard title={`Press ${pedalActions.indexOf(shown) + 1} of ${pedalActions.length}`}>
        <View
          role="status"
          aria-live="polite"
          style={[styles.prompt, !isLandscapePhone && styles.wrappedPrompt]}
        >
          <AppText variant="heading">{ask}</AppText>
          <AppText variant="note" tone="second">
            {hint}
          </AppText>
        </View>
        <SwitchLamps lit={shown} renderUnder={renderLearntKey} />
      </ListeningCard>
      {wanted === 'playStop' && (
        <Button
          kind="outline"
          label="My pedal has two switches"
          onPress={() => dispatch({ type: 'twoSwitches' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6 },
  // Reserves the height of the longest prompt, so that the layout is stable between steps.
  wrappedPrompt: { minHeight: 98 },
  capPlace: { minHeight: 26 },
});

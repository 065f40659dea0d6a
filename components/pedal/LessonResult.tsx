import type { Dispatch, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { MenuRow } from '@/components/ui/MenuRow';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  learntSwitches,
  taughtMap,
  type LearntSwitch,
  type Lesson,
  type LessonEvent,
} from '@/lib/pedal/lesson';
import { pedalActions, type PedalMap } from '@/lib/pedal/pedalMap';
import { actionLabel, describeOpening } from '@/lib/pedal/pedalWords';

import { KeyCap } from './KeyCap';

const LEARNT = 'Pedal learnt. Nothing changes until you save.';

const spareChoices = [
  ...pedalActions.map((value) => ({ value, label: actionLabel(value) })),
  { value: 'nothing', label: 'Nothing' } as const,
];

function describeChange({ was, now }: LearntSwitch): string {
  if (was === now) return 'No change';
  return was ? `Was ${actionLabel(was)}` : 'New key';
}

interface LessonResultProps {
  map: PedalMap;
  lesson: Lesson;
  dispatch: Dispatch<LessonEvent>;
}

export function LessonResult({ map, lesson, dispatch }: LessonResultProps): ReactNode {
  const switches = learntSwitches(map, lesson);
  const opening = `To open a song or setlist by foot, ${describeOpening(taughtMap(map, lesson))}.`;
  useAnnouncement(LEARNT);

  return (
    <>
      <AppText role="alert" aria-live="polite" variant="note" tone="second">
        {LEARNT}
      </AppText>
      {switches.map((learnt) => (
        <MenuRow
          key={learnt.key}
          title={learnt.key === lesson.spare?.key ? 'Fourth switch' : actionLabel(learnt.now)}
          detail={describeChange(learnt)}
          detailTone={learnt.was && learnt.was !== learnt.now ? 'warning' : 'second'}
          trailing={<KeyCap name={learnt.key} />}
        />
      ))}
      {lesson.spare && (
        <SegmentedTabs
          isChoice
          label="Fourth switch"
          segments={spareChoices}
          value={switches.at(-1)?.now ?? 'nothing'}
          onChange={(choice) => dispatch({ type: 'spareChoice', choice })}
        />
      )}
      {!lesson.spare && !lesson.hasTwoSwitches && (
        <AppText variant="detail" tone="second">
          Is there a fourth switch? Press it to choose what it does.
        </AppText>
      )}
      <Banner
        status={lesson.canHold ? 'success' : 'info'}
        message={lesson.canHold ? 'Your pedal can hold a key' : 'Your pedal did not hold its key'}
        detail={lesson.canHold ? opening : `${opening} If you let go early, hold a switch now.`}
      />
    </>
  );
}

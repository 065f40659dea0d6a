import { reservedAs } from './keyNames';
import { actionOfKey, assignKey, pedalActions, type PedalAction, type PedalMap } from './pedalMap';
import { actionLabel, explainReserved } from './pedalWords';

/** What the wizard has learnt of a pedal so far. */
export interface Lesson {
  /** One key for each action, in the order of `pedalActions`. */
  keys: readonly string[];
  hasTwoSwitches: boolean;
  canHold: boolean;
  /** The first switch is down, and may yet prove to be held. */
  isTestingHold: boolean;
  /** A fourth switch. Without a choice it keeps whatever its key does now. */
  spare?: { key: string; choice?: PedalAction | 'nothing' };
  /** Why the last press taught nothing. */
  problem?: string;
}

export type LessonEvent =
  | { type: 'key' | 'hold'; key: string }
  | { type: 'spareChoice'; choice: PedalAction | 'nothing' }
  | { type: 'holdTimeUp' | 'twoSwitches' | 'restart' };

export const newLesson: Lesson = {
  keys: [],
  hasTwoSwitches: false,
  canHold: false,
  isTestingHold: false,
};

/** The action whose switch is wanted next; none once the pedal is learnt. */
export function wantedAction({ keys, hasTwoSwitches }: Lesson): PedalAction | undefined {
  return hasTwoSwitches ? undefined : pedalActions[keys.length];
}

function withKey(lesson: Lesson, key: string): Lesson {
  if (reservedAs(key)) return { ...lesson, problem: explainReserved(key) };
  const wanted = wantedAction(lesson);
  const learntAs = pedalActions[lesson.keys.indexOf(key)];
  const heard = { ...lesson, problem: undefined };

  if (!wanted) {
    const isFourth = !learntAs && !lesson.hasTwoSwitches && lesson.spare?.key !== key;
    return isFourth ? { ...heard, spare: { key } } : heard;
  }
  if (!learntAs) return { ...heard, keys: [...lesson.keys, key], isTestingHold: wanted === 'next' };
  // A pedal may answer a held switch with one press after another.
  if (lesson.isTestingHold) return heard;
  if (wanted === 'playStop' && learntAs === 'next') return { ...heard, hasTwoSwitches: true };
  return { ...lesson, problem: `That is your ${actionLabel(learntAs)} switch. Press another one.` };
}

export function learn(lesson: Lesson, event: LessonEvent): Lesson {
  switch (event.type) {
    case 'key':
      return withKey(lesson, event.key);
    case 'hold':
      return lesson.keys.includes(event.key)
        ? { ...lesson, canHold: true, isTestingHold: false }
        : lesson;
    case 'holdTimeUp':
      return { ...lesson, isTestingHold: false };
    case 'twoSwitches':
      return wantedAction(lesson) === 'playStop'
        ? { ...lesson, hasTwoSwitches: true, problem: undefined }
        : lesson;
    case 'spareChoice':
      return lesson.spare
        ? { ...lesson, spare: { ...lesson.spare, choice: event.choice } }
        : lesson;
    case 'restart':
      return newLesson;
  }
}

/** The map with the pedal's keys moved to their actions. Keys that it never sent stay as they are. */
export function taughtMap(map: PedalMap, lesson: Lesson): PedalMap {
  const { keys, spare, canHold, hasTwoSwitches } = lesson;
  let taught = keys.reduce((sum, key, index) => assignKey(sum, key, pedalActions[index]), map);
  if (spare?.choice) {
    taught = assignKey(taught, spare.key, spare.choice === 'nothing' ? undefined : spare.choice);
  }
  const manySwitches = spare ? 4 : 3;
  return { ...taught, canHold, switchCount: hasTwoSwitches ? 2 : manySwitches };
}

export interface LearntSwitch {
  key: string;
  was: PedalAction | undefined;
  now: PedalAction | undefined;
}

/** Each switch with what it did and what it will do, to be shown before anything is saved. */
export function learntSwitches(map: PedalMap, lesson: Lesson): LearntSwitch[] {
  const taught = taughtMap(map, lesson);
  return [...lesson.keys, ...(lesson.spare ? [lesson.spare.key] : [])].map((key) => ({
    key,
    was: actionOfKey(map, key),
    now: actionOfKey(taught, key),
  }));
}

import { useEffect, useReducer, type Dispatch } from 'react';

import { learn, newLesson, type Lesson, type LessonEvent } from '@/lib/pedal/lesson';
import { HOLD_MS } from '@/lib/pedal/pressTiming';

import { useKeyLearning } from './useKeyLearning';

/** The wizard's lesson, fed by the pedal. */
export function usePedalLesson(): [Lesson, Dispatch<LessonEvent>] {
  const [lesson, dispatch] = useReducer(learn, newLesson);
  useKeyLearning(
    (key) => dispatch({ type: 'key', key }),
    (key) => dispatch({ type: 'hold', key }),
  );

  useEffect(() => {
    if (!lesson.isTestingHold) return undefined;
    const timer = setTimeout(() => dispatch({ type: 'holdTimeUp' }), 2 * HOLD_MS);
    return () => clearTimeout(timer);
  }, [lesson.isTestingHold]);

  return [lesson, dispatch];
}

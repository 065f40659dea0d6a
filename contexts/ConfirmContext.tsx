import createContextHook from '@nkzw/create-context-hook';
import { useCallback, useRef, useState } from 'react';

import type { Palette } from '@/constants/colors';

import { usePalette } from './PaletteContext';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

type OpenQuestion = Question & { palette: Palette };

export const [ConfirmProvider, useOpenQuestion] = createContextHook(() => {
  const [question, setQuestion] = useState<OpenQuestion>();
  const resolveOpen = useRef<(isConfirmed: boolean) => void>(undefined);

  const answer = useCallback((isConfirmed: boolean): void => {
    resolveOpen.current?.(isConfirmed);
    setQuestion(undefined);
  }, []);

  const ask = useCallback((next: OpenQuestion): Promise<boolean> => {
    resolveOpen.current?.(false);
    setQuestion(next);
    return new Promise((resolve) => (resolveOpen.current = resolve));
  }, []);

  return { question, ask, answer };
});

/** Asks in a dialog, and resolves true if the band agrees. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { ask } = useOpenQuestion();
  const palette = usePalette();
  return useCallback((question) => ask({ ...question, palette }), [ask, palette]);
}

import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { goBack } from '@/hooks/goBack';
import { catchBrowserBack } from '@/services/browserBack';
import { askBeforeClosingTab } from '@/services/tabClosing';

/**
 * Asks before the screen is left by its header, the system's Back or a closing tab.
 * Returns a way to leave without the question, for after a save.
 */
export function useLeaveGuard(shouldAsk: boolean, question: Question): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isExcused = useRef(false);

  usePreventRemove(shouldAsk, async ({ data }) => {
    if (isExcused.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => (shouldAsk ? askBeforeClosingTab() : undefined), [shouldAsk]);

  const pathname = usePathname();
  const isGuarding = useIsFocused() && shouldAsk;
  // A layout effect, so that it has stopped before the router rewinds the history after a leave.
  useLayoutEffect(
    () => (isGuarding ? catchBrowserBack(pathname, goBack) : undefined),
    [isGuarding, pathname],
  );

  return useCallback(() => {
    isExcused.current = true;
    goBack();
  }, []);
}

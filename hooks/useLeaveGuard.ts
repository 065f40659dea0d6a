import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { goBack } from '@/hooks/goBack';
import { catchBrowserBack } from '@/services/browserBack';
import { askBeforeClosingTab } from '@/services/tabClosing';

/** Routes the browser's Back through the navigator while `isEnabled`. */
function useBrowserBackGuard(isEnabled: boolean): void {
  const topPathname = usePathname();
  const isFocused = useIsFocused();
  const coveringPathnames = useRef(new Set<string>());
  useEffect(() => {
    if (isFocused) coveringPathnames.current.clear();
    else coveringPathnames.current.add(topPathname);
  }, [isFocused, topPathname]);

  const startGuard = useEffectEvent(() =>
    catchBrowserBack({
      pathname: topPathname,
      getCoveringPathnames: () => coveringPathnames.current,
      onBack: goBack,
    }),
  );
  // A layout effect, so that it has stopped before the router rewinds the history after a leave.
  useLayoutEffect(() => (isEnabled ? startGuard() : undefined), [isEnabled]);
}

/**
 * Asks before the screen is left by its header, a link, the system's Back or a closing tab.
 * Returns a function that leaves without asking, for after a save.
 */
export function useLeaveGuard(shouldAsk: boolean, question: Question): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isBypassed = useRef(false);

  usePreventRemove(shouldAsk, async ({ data }) => {
    if (isBypassed.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useEffect(() => (shouldAsk ? askBeforeClosingTab() : undefined), [shouldAsk]);
  useBrowserBackGuard(shouldAsk);

  return useCallback(() => {
    isBypassed.current = true;
    goBack();
  }, []);
}

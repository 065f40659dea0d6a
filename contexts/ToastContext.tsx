import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useState } from 'react';

interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

const plainToastMs = 4000;
const actionToastMs = 8000;

export const [ToastProvider, useOpenToast] = createContextHook(() => {
  const [toast, setToast] = useState<ToastMessage>();
  // The toast whose button has keyboard focus. Its timeout restarts when the focus leaves.
  const [focusedToast, setFocusedToast] = useState<ToastMessage>();

  useEffect(() => {
    if (!toast || toast === focusedToast) return;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? actionToastMs : plainToastMs,
    );
    return () => clearTimeout(timer);
  }, [toast, focusedToast]);

  return { toast, setToast, setFocusedToast };
});

/** Shows a passing message; `undefined` takes it away early. */
export function useToast(): (toast: ToastMessage | undefined) => void {
  return useOpenToast().setToast;
}

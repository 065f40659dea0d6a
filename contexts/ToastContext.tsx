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

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? actionToastMs : plainToastMs,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return { toast, setToast };
});

/** Shows a passing message; `undefined` takes it away early. */
export function useToast(): (toast: ToastMessage | undefined) => void {
  return useOpenToast().setToast;
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { explain } from '@/lib/refusal';

import { Banner } from './Banner';
import { Button } from './Button';
import { Screen, type ScreenProps } from './Screen';

interface EditorScreenProps extends Omit<ScreenProps, 'action' | 'tab'> {
  title: string;
  hasUnsavedChanges: boolean;
  /**
   * Resolves true once saved, and the screen goes back; false when the form shows what to mend.
   * A rejection is shown under the header, with the content left as it was.
   */
  onSave: () => Promise<boolean>;
}

export function EditorScreen({
  hasUnsavedChanges,
  onSave,
  pinned,
  ...screen
}: EditorScreenProps): ReactNode {
  const leave = useLeaveGuard(hasUnsavedChanges, {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => onSave(),
  });
  const save = (): void => mutate(undefined, { onSuccess: (isSaved) => isSaved && leave() });

  return (
    <Screen
      {...screen}
      action={<Button size="pill" label="Save" disabled={isPending} onPress={save} />}
      pinned={
        !!(error ?? pinned) && (
          <>
            {error && <Banner status="error" message={explain(error)} />}
            {pinned}
          </>
        )
      }
    />
  );
}

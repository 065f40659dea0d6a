import { useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useNextTabStop } from '@/hooks/useNextTabStop';

import { Button } from './Button';

interface ToastButtonProps {
  action: { label: string; onPress: () => void };
  onDismiss: () => void;
  onFocus: () => void;
  onBlur: () => void;
}

/** A toast's action. It is the next Tab stop, so that a keyboard reaches it before the timeout. */
export function ToastButton({ action, onDismiss, ...focusProps }: ToastButtonProps): ReactNode {
  const buttonRef = useRef<View>(null);
  useNextTabStop(buttonRef, action);

  function runAction(): void {
    onDismiss();
    action.onPress();
  }

  return (
    <Button
      ref={buttonRef}
      kind="tinted"
      size="pill"
      label={action.label}
      onPress={runAction}
      {...focusProps}
    />
  );
}

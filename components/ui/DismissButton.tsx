import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

interface DismissButtonProps {
  label?: string;
  onPress: () => void;
}

/** The trailing action of a dismissible `MenuRow`. */
export function DismissButton({
  label = 'Dismiss this note',
  onPress,
}: DismissButtonProps): ReactNode {
  return <IconButton kind="bare" tone="second" icon={X} label={label} onPress={onPress} />;
}

import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

/** The pencil at the end of a row, labelled with the name of what it edits. */
export function EditButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return (
    <IconButton kind="bare" tone="second" icon={Pencil} label={`Edit ${name}`} onPress={onPress} />
  );
}

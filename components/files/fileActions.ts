import type { LucideIcon } from 'lucide-react-native';

import type { FileItem } from '@/lib/files/links';

/** An action of a row: an icon button on wider screens, and a button in the item's sheet. */
export interface FileAction {
  label: string;
  icon: LucideIcon;
  onPress: (item: FileItem) => void;
}

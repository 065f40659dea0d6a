import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Music from 'lucide-react-native/icons/music';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { PackageTaskSheet } from '@/components/package/PackageTaskSheet';
import { HeroButton } from '@/components/ui/HeroButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { usePackageTask } from '@/hooks/usePackageTask';

const otherItems = [
  {
    title: 'New setlist',
    detail: 'Put songs in order for a gig',
    icon: ListPlus,
    href: '/setlist/new',
  },
  {
    title: 'New lyrics',
    detail: 'Write the words, page by page',
    icon: FileText,
    href: '/lyrics/new',
  },
  {
    title: 'New auto-turn',
    detail: 'Time page turns to a track',
    icon: Timer,
    href: '/auto-turn/new',
  },
  {
    title: 'Import files',
    detail: 'Lyrics and tracks, many at once',
    icon: FolderInput,
    href: '/import',
  },
];

export function NewItemSheet({ onClose }: { onClose: () => void }): ReactNode {
  const packageTask = usePackageTask();

  function open(href: string): void {
    onClose();
    router.push(href);
  }

  if (packageTask.action) return <PackageTaskSheet task={{ ...packageTask, reset: onClose }} />;

  return (
    <Sheet title="Add something new" onClose={onClose}>
      <HeroButton
        icon={Music}
        title="New song"
        detail="Track, lyrics and cues"
        onPress={() => open('/song/new')}
      />
      {otherItems.map(({ href, ...row }) => (
        <MenuRow key={href} {...row} chevron onPress={() => open(href)} />
      ))}
      <MenuRow
        icon={PackageOpen}
        title="Import package"
        detail="Songs and setlists from a zip"
        chevron
        onPress={() => packageTask.start({ type: 'importFile' })}
      />
    </Sheet>
  );
}

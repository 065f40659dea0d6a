import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroButton } from '@/components/ui/HeroButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import type { FileImport } from '@/hooks/useFileImport';

import { ImportLayout } from './ImportLayout';

const fileTypes = [
  {
    icon: FileText,
    title: 'Lyrics and chord sheets',
    detail: 'Plain text, ChordPro and OnSong, split into pages at their verses',
  },
  {
    icon: AudioLines,
    title: 'Backing tracks',
    detail: 'mp3 and m4a, paired by name with lyrics or with a song you already have',
  },
  {
    icon: Timer,
    title: 'Timed lyrics',
    detail: 'An LRC file and its track become a song that turns its own pages',
  },
];

export function ImportIntro({ fileImport }: { fileImport: FileImport }): ReactNode {
  return (
    <ImportLayout errorMessage={fileImport.errorMessage}>
      <HeroButton
        icon={FolderInput}
        title="Choose files"
        detail={
          Platform.OS === 'web' ? 'Or drop files or a folder here' : 'Pick as many as you like'
        }
        onPress={fileImport.pickFiles}
      />
      <AppText variant="note" tone="second">
        You check the list before anything is saved. Nothing in your library is replaced.
      </AppText>
      <Section title="What you can import">
        {fileTypes.map((fileType) => (
          <MenuRow key={fileType.title} {...fileType} />
        ))}
      </Section>
    </ImportLayout>
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { useRecord } from '@/hooks/useRecords';
import type { SongEditing } from '@/hooks/useSongEditor';
import { summariseLyrics } from '@/lib/song/summariseLyrics';

import { LyricsChoiceSheet } from './LyricsChoiceSheet';
import { PartAction } from './PartAction';
import { PartCard } from './PartCard';

export function LyricsSection({ songId, form, link, saveAndOpen }: SongEditing): ReactNode {
  const lyrics = useRecord('lyrics', form.lyricsId);
  const [isChoosing, setIsChoosing] = useState(false);

  function choose(lyricsId: string): void {
    link('lyricsId', lyricsId);
    setIsChoosing(false);
  }

  return (
    <Section title="Lyrics">
      {lyrics ? (
        <PartCard
          icon={FileText}
          title={lyrics.title}
          detail={summariseLyrics(lyrics)}
          actions={
            <>
              <PartAction
                icon={Pencil}
                label="Edit lyrics"
                onPress={() => saveAndOpen(`/lyrics/${lyrics.id}`)}
              />
              <PartAction
                kind="outline"
                icon={Unlink}
                label="Unlink"
                aria-label="Unlink lyrics"
                onPress={() => link('lyricsId', '')}
              />
            </>
          }
        />
      ) : (
        <PartCard
          vacant
          icon={FileText}
          title="No lyrics yet"
          detail="The words, split into pages for the stage."
          actions={
            <>
              <PartAction
                icon={Pencil}
                label="Write lyrics"
                onPress={() => saveAndOpen(`/lyrics/new?song=${songId}`)}
              />
              <PartAction
                kind="outline"
                icon={Link}
                label="Choose existing"
                onPress={() => setIsChoosing(true)}
              />
            </>
          }
        />
      )}
      {isChoosing && <LyricsChoiceSheet onChoose={choose} onClose={() => setIsChoosing(false)} />}
    </Section>
  );
}

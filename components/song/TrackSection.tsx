import AudioLines from 'lucide-react-native/icons/audio-lines';
import Link from 'lucide-react-native/icons/link';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { SongEditing } from '@/hooks/useSongEditor';
import { formatSize } from '@/lib/audio/formatSize';
import { formatLength } from '@/lib/format';
import { limits } from '@shared/limits';

import { PartAction } from './PartAction';
import { PartCard } from './PartCard';
import { TrackChoiceSheet } from './TrackChoiceSheet';
import { TrackLevel } from './TrackLevel';
import { TrackPreview } from './TrackPreview';

export const TRACK_FILE_HINT = `An mp3 or m4a file of up to ${formatSize(limits.trackBytes)}.`;

export function TrackSection({ form, audio, attaching, link, setLevel }: SongEditing): ReactNode {
  const { attachment, problem } = attaching;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDesktopBrowser = useBreakpoint() === 'wide' && Platform.OS === 'web';
  const choosing = { icon: Paperclip, busy: attaching.isChoosing, onPress: attaching.choose };
  // Drawn just above the button that was pressed, where it is sure to be in view.
  const refusal = problem !== undefined && <Banner status="error" message={problem} />;

  function remove(): void {
    attaching.clear();
    link('audioFileId', '');
  }

  function linkExistingTrack(audioId: string): void {
    attaching.clear();
    link('audioFileId', audioId);
    setIsSheetOpen(false);
  }

  return (
    <Section title="Backing track">
      {audio ? (
        <PartCard
          icon={AudioLines}
          title={audio.fileName}
          detail={[formatSize(audio.sizeBytes), audio.durationMs && formatLength(audio.durationMs)]
            .filter(Boolean)
            .join(' · ')}
          actions={
            <>
              <PartAction {...choosing} label="Replace" aria-label="Replace track" />
              <PartAction
                kind="outline"
                icon={X}
                label="Remove"
                aria-label="Remove track"
                onPress={remove}
              />
            </>
          }
        >
          {/* Keyed, because choosing a missing file again changes nothing in its record. */}
          <TrackPreview key={attachment?.track.uri} audio={audio} level={form.trackLevel} />
          <TrackLevel level={form.trackLevel} onChange={setLevel} />
          {refusal}
        </PartCard>
      ) : (
        <PartCard
          vacant
          icon={AudioLines}
          title="No track yet"
          detail={isDesktopBrowser ? `${TRACK_FILE_HINT} You can drop it here.` : TRACK_FILE_HINT}
          actions={
            <>
              <PartAction {...choosing} label="Attach audio file" />
              <PartAction
                kind="outline"
                icon={Link}
                label="Choose uploaded"
                onPress={() => setIsSheetOpen(true)}
              />
            </>
          }
        >
          {refusal}
        </PartCard>
      )}
      {isSheetOpen && (
        <TrackChoiceSheet onChoose={linkExistingTrack} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}

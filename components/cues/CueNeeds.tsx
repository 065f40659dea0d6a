import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';

import { PartAction } from '@/components/song/PartAction';
import { PartCard } from '@/components/song/PartCard';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Lyrics, Song } from '@shared/records';

/** For a song with no lyrics, or with one page of them. */
export function NothingToTurn({ song, lyrics }: { song: Song; lyrics?: Lyrics }): ReactNode {
  return lyrics ? (
    <EmptyState
      icon={FileText}
      title="Only one page"
      hint={`“${song.title}” has no page to turn to. Add a page break to its lyrics wherever the page should turn.`}
      action={{ label: 'Add page breaks', onPress: () => router.push(`/lyrics/${lyrics.id}`) }}
    />
  ) : (
    <EmptyState
      icon={FileText}
      title="No lyrics to turn"
      hint={`Write the words of “${song.title}” first, with a page break wherever the page should turn.`}
      action={{ label: 'Write lyrics', onPress: () => router.push(`/lyrics/new?song=${song.id}`) }}
    />
  );
}

/** Stands in for the clock when there is nothing to play. */
export function TrackNeeded({ song, isMissing }: { song: Song; isMissing: boolean }): ReactNode {
  const cause = isMissing
    ? `The track of “${song.title}” is not on this device, or will not play.`
    : `“${song.title}” has no backing track.`;
  return (
    <PartCard
      vacant
      icon={AudioLines}
      title={isMissing ? 'Track missing' : 'No track yet'}
      detail={`${cause} Pages turn by themselves only while one plays. You can still type the times.`}
      actions={
        <PartAction
          icon={Paperclip}
          label="Attach a track"
          onPress={() => router.push(`/song/${song.id}`)}
        />
      }
    />
  );
}

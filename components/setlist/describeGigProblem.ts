import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';

import type { GigProblem } from '@/lib/setlist/gigCheck';

export interface GigProblemDescription {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** The editor that fixes the problem; undefined when the fix is in the setlist itself. */
  href?: string;
}

export function describeGigProblem(problem: GigProblem): GigProblemDescription {
  switch (problem.type) {
    case 'missingSong':
      return {
        icon: Music,
        title: `Song ${problem.index + 1}`,
        detail: 'Not on this device. Sync, or remove it from the setlist.',
      };
    case 'missingTrack':
      return {
        icon: AudioLines,
        title: problem.song.title,
        detail: 'Track missing. Sync, or attach the file again.',
        href: `/song/${problem.song.id}`,
      };
    case 'missingLyrics':
      return {
        icon: FileText,
        title: problem.song.title,
        detail: 'No lyrics. Write or paste them.',
        href: problem.lyricsId
          ? `/lyrics/${problem.lyricsId}`
          : `/lyrics/new?song=${problem.song.id}`,
      };
    case 'missingCues':
      return {
        icon: Timer,
        title: problem.song.title,
        detail: 'Auto-turn missing. Sync, or time the pages again.',
        href: `/auto-turn/new?song=${problem.song.id}`,
      };
    case 'invalidCues':
      return {
        icon: Timer,
        title: problem.song.title,
        detail: `Check timing. ${problem.reason}`,
        href: `/auto-turn/${problem.autoTurnId}`,
      };
  }
}

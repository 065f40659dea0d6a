import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import Timer from 'lucide-react-native/icons/timer';

import type { NamedKind } from '@/lib/library/nameRule';

interface FileKind {
  icon: LucideIcon;
  editorPath: string;
  tabLabel: string;
  itemLabel: string;
  /** Takes an "s" in the plural. */
  countNoun: string;
  nameLabel: string;
  createLabel: string;
  searchPlaceholder: string;
  emptyTitle: string;
  emptyHint: string;
}

/** How File Manager presents each kind, in the order of its tabs. */
export const fileKinds: Record<NamedKind, FileKind> = {
  song: {
    icon: Music,
    editorPath: '/song/[id]',
    tabLabel: 'Songs',
    itemLabel: 'Song',
    countNoun: 'song',
    nameLabel: 'Title',
    createLabel: 'New song',
    searchPlaceholder: 'Title, artist or a line',
    emptyTitle: 'No songs yet',
    emptyHint: 'A song brings together its lyrics, backing track and cues.',
  },
  lyrics: {
    icon: FileText,
    editorPath: '/lyrics/[id]',
    tabLabel: 'Lyrics',
    itemLabel: 'Lyrics',
    countNoun: 'lyrics file',
    nameLabel: 'Title',
    createLabel: 'New lyrics',
    searchPlaceholder: 'Title or a line',
    emptyTitle: 'No lyrics yet',
    emptyHint: 'Write the words page by page, then link them to a song.',
  },
  setlist: {
    icon: ListMusic,
    editorPath: '/setlist/[id]',
    tabLabel: 'Setlists',
    itemLabel: 'Setlist',
    countNoun: 'setlist',
    nameLabel: 'Name',
    createLabel: 'New setlist',
    searchPlaceholder: 'Setlist name',
    emptyTitle: 'No setlists yet',
    emptyHint: 'Put your songs in order for a gig.',
  },
  autoturn: {
    icon: Timer,
    editorPath: '/auto-turn/[id]',
    tabLabel: 'Auto-turn',
    itemLabel: 'Auto-turn',
    countNoun: 'auto-turn',
    nameLabel: 'Name',
    createLabel: 'New auto-turn',
    searchPlaceholder: 'Auto-turn name',
    emptyTitle: 'No auto-turn yet',
    emptyHint: 'Mark each turn once, and the pages will follow the track.',
  },
};

/** The id "new" opens the editor on a new record. */
export function openEditor({ kind, id }: { kind: NamedKind; id: string }): void {
  router.navigate({ pathname: fileKinds[kind].editorPath, params: { id } });
}

import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import Folder from 'lucide-react-native/icons/folder';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';

export interface Destination {
  label: string;
  icon: LucideIcon;
  href: string;
  /** The screens that belong under it in the rail. */
  owns: RegExp;
}

export const tabDestinations: readonly Destination[] = [
  { label: 'Home', icon: House, href: '/', owns: /^\/$/ },
  { label: 'Songs', icon: Music, href: '/songs', owns: /^\/(song|lyrics|auto-turn)/ },
  { label: 'Setlists', icon: ListMusic, href: '/setlists', owns: /^\/(edit-)?setlist/ },
  { label: 'Files', icon: Folder, href: '/files', owns: /^\/(files|import|recently-deleted)/ },
];

/** The rail has room for screens that a phone reaches from Home. */
export const railDestinations: readonly Destination[] = [
  ...tabDestinations,
  { label: 'Sync', icon: RefreshCw, href: '/sync', owns: /^\/sync/ },
  { label: 'Media', icon: Cloud, href: '/media', owns: /^\/media/ },
  { label: 'Pedal', icon: Footprints, href: '/pedal', owns: /^\/pedal/ },
  { label: 'Band', icon: Users, href: '/band', owns: /^\/band/ },
];

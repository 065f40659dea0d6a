import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import ListMusic from 'lucide-react-native/icons/list-music';
import Music from 'lucide-react-native/icons/music';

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
];

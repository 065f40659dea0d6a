import { router } from 'expo-router';

/** Opens the Setlist editor. The id `new` starts a setlist. */
export function editSetlist(id: string): void {
  router.navigate({ pathname: '/setlist/[id]', params: { id } });
}

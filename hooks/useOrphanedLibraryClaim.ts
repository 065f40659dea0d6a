import { useAccount } from '@/contexts/AccountContext';
import { useLibrary } from '@/contexts/LibraryContext';
import { useTracks } from '@/contexts/TrackContext';
import type { Credentials } from '@/lib/account/credentials';
import { claimOrphanedLibraries } from '@/lib/account/orphanedLibraries';
import { openLibrary } from '@/lib/library/library';
import { moveLibrary } from '@/lib/library/moveLibrary';
import { openRecordStore } from '@/services/recordStore';
import { openTrackStore } from '@/services/trackStore';

/** Returns a function that moves a deleted account's local data into the open library. */
export function useOrphanedLibraryClaim(): (credentials: Credentials) => Promise<void> {
  const { accountStore } = useAccount();
  const library = useLibrary();
  const { trackStore } = useTracks();

  async function moveToOpenLibrary(localId: string): Promise<void> {
    const source = {
      library: await openLibrary(openRecordStore(localId)),
      trackStore: openTrackStore(localId),
    };
    await moveLibrary(source, { library, trackStore });
  }

  return (credentials) => claimOrphanedLibraries(accountStore, credentials, moveToOpenLibrary);
}

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ChosenFile } from '@/lib/audio/newTrack';

/** The system's file picker, which hands over a copy in the cache folder. Null if cancelled. */
export async function chooseTrackFile(): Promise<ChosenFile | null> {
  // All audio, because file providers disagree about the type of an m4a.
  const { assets } = await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return null;

  const copy = new File(assets[0].uri);
  return {
    name: assets[0].name,
    sizeBytes: copy.size,
    read: async () => ({ bytes: await copy.bytes(), uri: copy.uri }),
    release() {
      if (copy.exists) copy.delete();
    },
  };
}

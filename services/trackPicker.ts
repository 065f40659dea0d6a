import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ChosenFile } from '@/lib/audio/newTrack';

function wrapCachedCopy({ name, uri }: DocumentPickerAsset): ChosenFile {
  const copy = new File(uri);
  return {
    name,
    sizeBytes: copy.size,
    read: async () => ({ bytes: await copy.bytes(), uri: copy.uri }),
    release() {
      if (copy.exists) copy.delete();
    },
  };
}

/** The system's file picker, which copies each file to the cache directory. Empty if cancelled. */
export async function openTrackPicker({ multiple }: { multiple: boolean }): Promise<ChosenFile[]> {
  // All audio, because file providers disagree about the type of an m4a.
  const { assets } = await getDocumentAsync({
    type: 'audio/*',
    copyToCacheDirectory: true,
    multiple,
  });
  return assets?.map(wrapCachedCopy) ?? [];
}

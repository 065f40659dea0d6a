import {
  getDocumentAsync,
  type DocumentPickerAsset,
  type DocumentPickerOptions,
} from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ChosenFile } from '@/lib/audio/newTrack';

export type FilePickerOptions = Pick<DocumentPickerOptions, 'type' | 'multiple'>;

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
export async function openFilePicker(options: FilePickerOptions): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  return assets?.map(wrapCachedCopy) ?? [];
}

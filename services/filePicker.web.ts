import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from '@/lib/audio/newTrack';

import { wrapBrowserFiles } from './browserFile';
import type { FilePickerOptions } from './filePicker';

/** The browser's file picker. Empty if cancelled. */
export async function openFilePicker(options: FilePickerOptions): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  if (!assets) return [];

  for (const { uri } of assets) URL.revokeObjectURL(uri);
  return wrapBrowserFiles(assets.flatMap(({ file }) => file ?? []));
}

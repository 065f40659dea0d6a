import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from '@/lib/audio/newTrack';
import { trackFormats, trackMimeTypes } from '@/lib/audio/trackFormat';

import { wrapBrowserFile } from './browserFile';

/** The browser's file picker. Empty if cancelled. */
export async function openTrackPicker({ multiple }: { multiple: boolean }): Promise<ChosenFile[]> {
  const type = trackFormats.flatMap((format) => [`.${format}`, trackMimeTypes[format]]);
  const { assets } = await getDocumentAsync({ type, base64: false, multiple });
  if (!assets) return [];

  for (const { uri } of assets) URL.revokeObjectURL(uri);
  return assets.flatMap(({ file }) => (file ? wrapBrowserFile(file) : []));
}

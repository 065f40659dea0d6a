import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from '@/lib/audio/newTrack';
import { trackFormats, trackMimeTypes } from '@/lib/audio/trackFormat';

import { wrapBrowserFile } from './browserFile';

/** The browser's file picker. Null if cancelled. */
export async function chooseTrackFile(): Promise<ChosenFile | null> {
  const type = trackFormats.flatMap((format) => [`.${format}`, trackMimeTypes[format]]);
  const { assets } = await getDocumentAsync({ type, base64: false });
  if (!assets?.[0]?.file) return null;

  URL.revokeObjectURL(assets[0].uri);
  return wrapBrowserFile(assets[0].file);
}

import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile } from '@/lib/audio/newTrack';
import { trackFormats, trackMimeTypes } from '@/lib/audio/trackFormat';

/** The browser's file picker. Null if cancelled. */
export async function chooseTrackFile(): Promise<ChosenFile | null> {
  const type = trackFormats.flatMap((format) => [`.${format}`, trackMimeTypes[format]]);
  const { assets } = await getDocumentAsync({ type, base64: false });
  if (!assets?.[0]?.file) return null;

  const { file } = assets[0];
  let { uri } = assets[0];
  return {
    name: file.name,
    sizeBytes: file.size,
    async read() {
      const bytes = new Uint8Array(await file.arrayBuffer());
      // A copy, so that the song still saves if the file is moved or its drive is unplugged.
      URL.revokeObjectURL(uri);
      uri = URL.createObjectURL(new Blob([bytes], { type: file.type }));
      return { bytes, uri };
    },
    release: () => URL.revokeObjectURL(uri),
  };
}

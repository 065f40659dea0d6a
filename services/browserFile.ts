import type { ChosenFile } from '@/lib/audio/newTrack';

/** Adapts a file that was picked or dropped in a browser. */
export function wrapBrowserFile(file: File): ChosenFile {
  let objectUrl: string | undefined;
  return {
    name: file.name,
    sizeBytes: file.size,
    async read() {
      const bytes = new Uint8Array(await file.arrayBuffer());
      // A copy, so that the song still saves if the file is moved or its drive is unplugged.
      objectUrl ??= URL.createObjectURL(new Blob([bytes], { type: file.type }));
      return { bytes, uri: objectUrl };
    },
    release() {
      if (objectUrl) URL.revokeObjectURL(objectUrl);
    },
  };
}

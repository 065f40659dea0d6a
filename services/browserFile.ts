import type { ChosenFile } from '@/lib/audio/newTrack';

/**
 * Adapts a file that was picked or dropped in a browser. With `shouldCopy`, its URL stays readable
 * if the file is moved or its drive is unplugged.
 */
function wrapBrowserFile(file: File, { shouldCopy } = { shouldCopy: true }): ChosenFile {
  let objectUrl: string | undefined;
  return {
    name: file.name,
    sizeBytes: file.size,
    async read() {
      const bytes = new Uint8Array(await file.arrayBuffer());
      return {
        bytes,
        // Lazy, because each URL is a blocking call to the browser process and lyrics need none.
        get uri(): string {
          objectUrl ??= URL.createObjectURL(
            shouldCopy ? new Blob([bytes], { type: file.type }) : file,
          );
          return objectUrl;
        },
      };
    },
    release() {
      if (objectUrl) URL.revokeObjectURL(objectUrl);
    },
  };
}

/** Only a single file is copied, because a directory of tracks would not fit in memory. */
export function wrapBrowserFiles(files: readonly File[]): ChosenFile[] {
  return files.map((file) => wrapBrowserFile(file, { shouldCopy: files.length === 1 }));
}

import { useDropzone, type DropzoneState } from 'react-dropzone';

import type { ChosenFile } from '@/lib/audio/newTrack';
import { wrapBrowserFiles } from '@/services/browserFile';

/** Web only. Calls `onDrop` with the files dropped on the element that takes `getRootProps()`. */
export function useFileDrop(onDrop: (files: ChosenFile[]) => void): DropzoneState {
  return useDropzone({
    noClick: true,
    noKeyboard: true,
    onDrop: (files) => onDrop(wrapBrowserFiles(files)),
  });
}

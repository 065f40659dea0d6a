import type { PropsWithChildren, ReactNode } from 'react';

import type { ChosenFile } from '@/lib/audio/newTrack';

export interface DropZoneProps extends PropsWithChildren {
  /** `title` and `hint` are shown while files are dragged over the zone. */
  title: string;
  hint: string;
  /** Receives every dropped file, unvalidated, including those in dropped directories. */
  onDrop: (files: ChosenFile[]) => void;
}

/** Makes a screen accept dropped files on the web. Phones use the system's file picker only. */
export function DropZone({ children }: DropZoneProps): ReactNode {
  return children;
}

import type { lyricFaces } from '@/constants/lyricFaces';

import type { Marks } from './words';

export type Face = keyof typeof lyricFaces;

/** How wide the device draws a text, as a multiple of the font size. */
export type TextWidth = (text: string, face: Face) => number;

export function faceOf({ bold, italic }: Marks): Face {
  if (bold) return italic ? 'boldItalic' : 'bold';
  return italic ? 'italic' : 'plain';
}

/** Songs repeat their words, and fitting asks about each at several sizes. */
export function remembering(widthOf: TextWidth): TextWidth {
  const known: Partial<Record<Face, Map<string, number>>> = {};
  return (text, face) => {
    const widths = (known[face] ??= new Map());
    let width = widths.get(text);
    if (width === undefined) {
      width = widthOf(text, face);
      widths.set(text, width);
    }
    return width;
  };
}

import { useMemo } from 'react';

import { lyricFaces, measuringSize, webFontFamily } from '@/constants/lyricFaces';
import type { ReadLine } from '@/lib/reading/readPage';
import { remembering, type Face } from '@/lib/reading/textWidth';

import type { TextMeasure } from './useTextWidth';

const pens: Partial<Record<Face, CanvasRenderingContext2D>> = {};

function newPen(face: Face): CanvasRenderingContext2D {
  const pen = document.createElement('canvas').getContext('2d');
  if (!pen) throw new Error('This browser cannot measure text.');
  const { fontStyle, fontWeight } = lyricFaces[face];
  pen.font = `${fontStyle} ${fontWeight} ${measuringSize}px ${webFontFamily}`;
  pen.textRendering = 'geometricPrecision';
  return pen;
}

function canvasWidth(text: string, face: Face): number {
  return (pens[face] ??= newPen(face)).measureText(text).width / measuringSize;
}

/** A browser measures whole words on a canvas, with no layout. They are forgotten with the song. */
export function useTextWidth(pages: readonly (readonly ReadLine[])[]): TextMeasure {
  return useMemo(() => (pages.length > 0 ? { widthOf: remembering(canvasWidth) } : {}), [pages]);
}

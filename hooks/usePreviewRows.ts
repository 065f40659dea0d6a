import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { LyricPage } from '@/lib/lyrics/pages';
import { previewSize } from '@/lib/reading/proportions';
import { readPage } from '@/lib/reading/readPage';
import { heightOf, rowsOf, type Row } from '@/lib/reading/rows';

import { useTextWidth } from './useTextWidth';

interface PreviewRows {
  rows: readonly Row[];
  /** The height of the song's tallest page, so that controls below stay put as pages turn. */
  minHeight: number;
  ruler: ReactNode;
}

// Enough for any usual song, while a huge one neither slows typing nor fills the screen with black.
const COMPARED_PAGES = 24;
const COMPARED_LINES = 16;
const MAX_RESERVED_HEIGHT = 360;

/** One page at an editor's size. It has no rows until `width` is known. */
export function usePreviewRows(
  pages: readonly LyricPage[],
  pageIndex: number,
  width: number | undefined,
): PreviewRows {
  const size = previewSize(useWindowDimensions().fontScale);
  const isLaidOut = width !== undefined;
  const read = useMemo(() => {
    if (!isLaidOut) return [];
    const compared = pages.slice(0, COMPARED_PAGES).map((page) => page.slice(0, COMPARED_LINES));
    return [pages[pageIndex] ?? [], ...compared].map((page) => readPage(page, false));
  }, [isLaidOut, pages, pageIndex]);
  const { widthOf, ruler } = useTextWidth(read);
  const [rows = [], ...compared] = useMemo(
    () => (width && widthOf ? read.map((lines) => rowsOf(lines, { size, width, widthOf })) : []),
    [read, size, width, widthOf],
  );
  const minHeight = Math.min(MAX_RESERVED_HEIGHT, Math.max(0, ...compared.map(heightOf)));
  return { rows, minHeight, ruler };
}

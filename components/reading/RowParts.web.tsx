import type { CSSProperties, ReactNode } from 'react';

import { webFontFamily } from '@/constants/lyricFaces';

import type { PartProps, RowTextProps } from './RowParts';

// Plain elements, to spare each page turn the style work of react-native-web's View and Text.

const stack: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flexShrink: 0,
  position: 'relative',
};

const rowText: CSSProperties = {
  fontFamily: webFontFamily,
  whiteSpace: 'pre',
  // Without hinting, a word's width is in proportion to its size, so one measurement serves all.
  textRendering: 'geometricPrecision',
};

export function Stack({ style, children }: PartProps): ReactNode {
  return <div style={{ ...stack, ...(style as CSSProperties) }}>{children}</div>;
}

export function RowText({ rightToLeft, style, children }: RowTextProps): ReactNode {
  return (
    <div dir={rightToLeft ? 'rtl' : 'ltr'} style={{ ...rowText, ...(style as CSSProperties) }}>
      {children}
    </div>
  );
}

export function Run({ style, children }: PartProps): ReactNode {
  return <span style={style as CSSProperties}>{children}</span>;
}

/** What lyrics are measured and drawn in. Plain stays under 600, which many fonts draw as bold. */
export const lyricFaces = {
  plain: { fontWeight: '500', fontStyle: 'normal' },
  italic: { fontWeight: '500', fontStyle: 'italic' },
  bold: { fontWeight: '800', fontStyle: 'normal' },
  boldItalic: { fontWeight: '800', fontStyle: 'italic' },
} as const;

/** The system font in a browser, spelt out so that a canvas measures what the page draws. */
export const webFontFamily =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** Apple's font widens as it gets smaller, so widths taken at a small size err on the safe side. */
export const measuringSize = 20;

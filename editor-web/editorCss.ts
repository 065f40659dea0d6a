import { colors, lyricColors, paperPalette, tint } from '@/constants/colors';

const colorRules = Object.entries(lyricColors)
  .map(([name, { editor }]) => `[data-lyric-color='${name}'] { color: ${editor}; }`)
  .join('\n');

// #root scrolls, not the page: tentap turns the WebView's own scrolling off.
export const editorCss = `
html { font: 17px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Arial, sans-serif; }
@supports (-webkit-touch-callout: none) { html { font: -apple-system-body; } }
body { margin: 0; background: ${colors.card}; color: ${paperPalette.text}; }
#root { position: absolute; inset: 0; overflow-y: auto; -webkit-text-size-adjust: 100%; }
#root > div { height: 100%; }
.ProseMirror {
  box-sizing: border-box; min-height: 100%; padding: 12px 16px; outline: none;
  line-height: 1.6; caret-color: ${colors.crimson};
}
p { margin: 0; unicode-bidi: plaintext; }
p.is-editor-empty:only-child::before {
  content: attr(data-placeholder); color: ${paperPalette.muted};
  float: left; height: 0; pointer-events: none;
}
::selection { background: ${tint(colors.crimson, 0.16)}; }
[data-page-break] {
  display: grid; grid-template-columns: 1fr auto 1fr; align-items: center; gap: 12px;
  padding: 12px 0; color: ${paperPalette.muted}; -webkit-user-select: none; user-select: none;
  font-size: 0.75rem; font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase;
}
[data-page-break].starts-page { color: ${colors.crimson}; }
[data-page-break]::before { content: attr(aria-label); grid-area: 1 / 2; }
[data-page-break] > span { border-top: 2px dashed; }
[data-page-break]:not(.starts-page) > span { opacity: 0.4; }
${colorRules}
`;

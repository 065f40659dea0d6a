/** Colours the browser's own bars, and what lies behind the app. */
export function setFrameColor(color: string): void {
  document.documentElement.style.background = color;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', color);
}

/** Phones have no tab to close, so there is nothing to undo either. */
export function askBeforeClosingTab(): (() => void) | undefined {
  return undefined;
}

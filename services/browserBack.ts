/** On a phone the system's Back goes through the navigator, which already asks. */
export function catchBrowserBack(_pathname: string, _onBack: () => void): () => void {
  return () => undefined;
}

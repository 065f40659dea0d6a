import type { View } from 'react-native';

/** Phones already move the focus by position. */
export function tabInVisualOrder(_list: View): () => void {
  return (): void => {};
}

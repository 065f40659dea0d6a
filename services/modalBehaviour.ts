import { BackHandler, Keyboard, type View } from 'react-native';

/**
 * Makes an in-tree overlay act like a modal until the returned function is called.
 * `dismiss` answers whether the overlay took the request.
 */
export function actAsModal(_overlay: View, dismiss: () => boolean): () => void {
  Keyboard.dismiss();
  const subscription = BackHandler.addEventListener('hardwareBackPress', dismiss);
  return () => subscription.remove();
}

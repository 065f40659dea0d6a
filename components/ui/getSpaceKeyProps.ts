import type { Role } from 'react-native';

/** iOS and Android press any focused control on Space, so only the web needs a handler. */
export function getSpaceKeyProps(_role: Role | undefined, _onPress: () => void): object {
  return {};
}

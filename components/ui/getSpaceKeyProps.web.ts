import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const TOGGLE_ROLES: readonly (Role | undefined)[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web presses only buttons on Space, though ARIA requires it of these roles too. */
export function getSpaceKeyProps(role: Role | undefined, onPress: () => void): object {
  if (!TOGGLE_ROLES.includes(role)) return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.defaultPrevented) return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

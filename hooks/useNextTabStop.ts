import type { RefObject } from 'react';
import type { View } from 'react-native';

/** iOS and Android compute the focus order themselves, so only the web needs a handler. */
export function useNextTabStop(_controlRef: RefObject<View | null>, _resetKey: unknown): void {}

interface ScreenEvent {
  /** The route key. */
  target?: string;
}

export type ScreenFocusListeners = Partial<Record<'blur' | 'focus', (event: ScreenEvent) => void>>;

/** On a phone the native stack manages focus. */
export const screenFocusListeners: ScreenFocusListeners = {};

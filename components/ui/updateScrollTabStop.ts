export interface Scrollable {
  getScrollableNode(): unknown;
}

/** VoiceOver and TalkBack scroll a native scroll view without a Tab stop. */
export function updateScrollTabStop(_scrollable: Scrollable | null): void {}

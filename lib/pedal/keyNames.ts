/** What page-turn pedals send in their keyboard modes. */
export const commonPedalKeys: readonly string[] = [
  'PageUp',
  'PageDown',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'Space',
  'Enter',
];

const MEDIA_KEY = /^(Media|AudioVolume)/;
const SYSTEM_KEY =
  /^(|Tab|Escape|GoBack|Unidentified|Dead|Process|\w+Lock|(Shift|Control|Alt|Meta)\w*)$/;

/**
 * Why a key cannot have an action. The device acts on a media key whatever the app does, and
 * a system key is how someone without a pedal moves about or gets out.
 */
export function reservedAs(key: string): 'media' | 'system' | undefined {
  if (MEDIA_KEY.test(key)) return 'media';
  return SYSTEM_KEY.test(key) ? 'system' : undefined;
}

/** As printed on a key: `ArrowRight` is "Right", `PageDown` is "Page Down" and `KeyB` is "B". */
export function keyCapLabel(key: string): string {
  // A phone gives only the number of a key that it has no name for.
  if (/^\d*$/.test(key)) return `Key ${key}`.trim();
  return key.replace(/^(Arrow|Key|Digit|Audio)(?=.)/, '').replace(/([a-z])([A-Z\d])/g, '$1 $2');
}

/** As said in a sentence: `ArrowRight` is "Right Arrow". */
export function keyLabel(key: string): string {
  return key.startsWith('Arrow') ? `${keyCapLabel(key)} Arrow` : keyCapLabel(key);
}

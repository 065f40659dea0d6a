import { keyLabel } from './keyNames';
import { hasDefaultKeys, listActionOfKey, type PedalAction, type PedalMap } from './pedalMap';

const actionLabels = { next: 'Next', prev: 'Previous', playStop: 'Play/stop' };
const switchCounts = { 2: 'Two switches', 3: 'Three switches', 4: 'Four switches' };

export function actionLabel(action: PedalAction | undefined): string {
  return action ? actionLabels[action] : 'Not mapped';
}

export function explainReserved(key: string): string {
  return `“${keyLabel(key)}” belongs to the device. Put the pedal in a keyboard mode: its manual says how.`;
}

/** This device's pedal, in a few words. */
export function describePedal(map: PedalMap): string {
  const count = map.isTwoSwitch ? 2 : map.switchCount;
  if (count) return switchCounts[count];
  return hasDefaultKeys(map) ? 'Default keys' : 'Your own keys';
}

/** How this pedal makes a long press, as an instruction. */
export function describeLongPress(map: PedalMap): string {
  return map.canHold ? 'hold Next' : 'press Previous, then quickly Next';
}

/** The easiest way that this pedal has to open a list's highlighted row. */
export function describeOpening(map: PedalMap): string {
  const hasPlaySwitch = !map.isTwoSwitch && (map.switchCount ?? 0) > 2;
  const newestPlayKey = map.playStop.at(-1);
  const playOpens = !!newestPlayKey && listActionOfKey(map, newestPlayKey) === 'playStop';
  return hasPlaySwitch && playOpens ? 'press Play/stop' : describeLongPress(map);
}

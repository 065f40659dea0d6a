import * as z from 'zod';

export const pedalActions = ['next', 'prev', 'playStop'] as const;
export type PedalAction = (typeof pedalActions)[number];

const keyNames = z.array(z.string().min(1));

/** Keys are stored by name (`PageDown`, `Space`, `KeyA`): their numbers differ by platform. */
export const pedalMapSchema = z.looseObject({
  next: keyNames.catch(['PageDown', 'ArrowRight']),
  prev: keyNames.catch(['PageUp', 'ArrowLeft']),
  playStop: keyNames.catch(['Enter', 'ArrowDown']),
  isTwoSwitch: z.boolean().catch(false),
  /** False for a pedal that lets its key go while the switch is still down. */
  canHold: z.boolean().catch(true),
  /** How many switches the wizard met. Absent until it has been run. */
  switchCount: z.literal([2, 3, 4]).optional().catch(undefined),
});
export type PedalMap = z.infer<typeof pedalMapSchema>;

/** Names every field, so that saving it leaves nothing of an earlier set-up. */
export const defaultPedalMap: PedalMap = { ...pedalMapSchema.parse({}), switchCount: undefined };

/** What a key does where pages turn: by default `ArrowDown` is `playStop`. */
export function actionOfKey(map: PedalMap, key: string): PedalAction | undefined {
  return pedalActions.find((action) => map[action].includes(key));
}

/** What a key does in a list, where Down and Up move the highlight and `playStop` opens a row. */
export function listActionOfKey(map: PedalMap, key: string): PedalAction | undefined {
  const action = actionOfKey(map, key);
  if (action === 'next' || action === 'prev') return action;
  if (key === 'ArrowDown') return 'next';
  if (key === 'ArrowUp') return 'prev';
  return action;
}

/** Makes a key the newest of one action, or of none, and takes it from whichever had it. */
export function assignKey(map: PedalMap, key: string, action: PedalAction | undefined): PedalMap {
  const assigned = { ...map };
  for (const other of pedalActions) assigned[other] = map[other].filter((kept) => kept !== key);
  if (action) assigned[action].push(key);
  return assigned;
}

export function hasDefaultKeys(map: PedalMap): boolean {
  return pedalActions
    .flatMap((action) => [...map[action], ...defaultPedalMap[action]])
    .every((key) => actionOfKey(map, key) === actionOfKey(defaultPedalMap, key));
}

/** Whether nothing has been set up, by the wizard or by hand. */
export function isUntouched(map: PedalMap): boolean {
  return hasDefaultKeys(map) && !map.switchCount && !map.isTwoSwitch && map.canHold;
}

/** An unmapped Up or Space is the mark of a pedal in a mode that the map does not cover. */
export function suggestsSetUp(map: PedalMap, key: string): boolean {
  return (key === 'ArrowUp' || key === 'Space') && !actionOfKey(map, key);
}

import * as z from 'zod';

const pedalActions = ['next', 'prev', 'playStop'] as const;
export type PedalAction = (typeof pedalActions)[number];

const keyNames = z.array(z.string().min(1));

/** Keys are stored by name (`PageDown`, `Space`, `KeyA`): their numbers differ by platform. */
export const pedalMapSchema = z.looseObject({
  next: keyNames.catch(['PageDown', 'ArrowRight']),
  prev: keyNames.catch(['PageUp', 'ArrowLeft']),
  playStop: keyNames.catch(['Enter', 'ArrowDown']),
  isTwoSwitch: z.boolean().catch(false),
});
export type PedalMap = z.infer<typeof pedalMapSchema>;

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

import * as fc from 'fast-check';

import { commonPedalKeys } from './keyNames';
import {
  actionOfKey,
  assignKey,
  defaultPedalMap,
  isUntouched,
  listActionOfKey,
  pedalActions,
  pedalMapSchema,
  suggestsSetUp,
} from './pedalMap';

const defaults = pedalMapSchema.parse({});

test.each([
  ['PageDown', 'next', 'next'],
  ['ArrowRight', 'next', 'next'],
  ['PageUp', 'prev', 'prev'],
  ['ArrowLeft', 'prev', 'prev'],
  ['Enter', 'playStop', 'playStop'],
  ['ArrowDown', 'playStop', 'next'],
  ['ArrowUp', undefined, 'prev'],
  ['Space', undefined, undefined],
])('by default %s is %s on stage and %s in a list', (key, onStage, inList) => {
  expect(actionOfKey(defaults, key)).toBe(onStage);
  expect(listActionOfKey(defaults, key)).toBe(inList);
});

test('a list follows a map that turns pages with Up and Down, either way round', () => {
  const map = { next: ['ArrowUp'], prev: ['ArrowDown'], playStop: ['Space'] };
  const actions = ['ArrowUp', 'ArrowDown', 'Space'].map((key) => listActionOfKey(map, key));
  expect(actions).toEqual(['next', 'prev', 'playStop']);
});

test('a stored map keeps its sound parts and unknown fields when one part is damaged', () => {
  expect(pedalMapSchema.parse({ next: ['Space'], prev: 7, playStop: [], colour: 'red' })).toEqual({
    ...defaults,
    next: ['Space'],
    playStop: [],
    colour: 'red',
  });
});

test('after any edits each key has the action it was last given, and only that', () => {
  const edit = fc.tuple(
    fc.constantFrom(...commonPedalKeys),
    fc.constantFrom(...pedalActions, undefined),
  );
  const property = fc.property(fc.array(edit), (edits) => {
    const edited = edits.reduce((map, [key, action]) => assignKey(map, key, action), defaults);
    const stored = pedalMapSchema.parse(JSON.parse(JSON.stringify(edited)));
    const lastGiven = new Map(edits);
    for (const key of commonPedalKeys) {
      const action = lastGiven.has(key) ? lastGiven.get(key) : actionOfKey(defaultPedalMap, key);
      const owners = pedalActions.filter((owner) => stored[owner].includes(key));
      expect(owners).toEqual(action ? [action] : []);
    }
  });
  fc.assert(property, { seed: 7 });
  expect(isUntouched(defaults)).toBe(true);
});

test('a map is untouched again once an edit is undone', () => {
  const edited = assignKey(defaults, 'PageDown', undefined);
  expect(isUntouched(edited)).toBe(false);
  expect(isUntouched(assignKey(edited, 'PageDown', 'next'))).toBe(true);
});

test('only an unmapped Up or Space suggests the wizard', () => {
  const suggesting = (map) => [...commonPedalKeys, 'KeyQ'].filter((key) => suggestsSetUp(map, key));
  expect(suggesting(defaults)).toEqual(['ArrowUp', 'Space']);
  expect(suggesting(assignKey(defaults, 'ArrowUp', 'prev'))).toEqual(['Space']);
});

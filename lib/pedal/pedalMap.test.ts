import { actionOfKey, listActionOfKey, pedalMapSchema } from './pedalMap';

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

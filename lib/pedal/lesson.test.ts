import * as fc from 'fast-check';

import { commonPedalKeys } from './keyNames';
import { learn, learntSwitches, newLesson, taughtMap, wantedAction } from './lesson';
import { actionOfKey, defaultPedalMap, listActionOfKey, pedalActions } from './pedalMap';
import { describeOpening, describePedal } from './pedalWords';

const press = (key) => ({ type: 'key', key });
const held = (key) => [press(key), { type: 'hold', key }];
const tapped = (key) => [press(key), { type: 'holdTimeUp' }];
const lessonOf = (...events) => events.flat().reduce(learn, newLesson);
const mapOf = (...events) => taughtMap(defaultPedalMap, lessonOf(...events));

test('three presses teach a two-switch Up/Down pedal, and show what they change', () => {
  const lesson = lessonOf(held('ArrowDown'), press('ArrowUp'), press('ArrowDown'));
  expect(taughtMap(defaultPedalMap, lesson)).toMatchObject({
    next: ['PageDown', 'ArrowRight', 'ArrowDown'],
    prev: ['PageUp', 'ArrowLeft', 'ArrowUp'],
    playStop: ['Enter'],
    canHold: true,
    switchCount: 2,
  });
  expect(learntSwitches(defaultPedalMap, lesson)).toEqual([
    { key: 'ArrowDown', was: 'playStop', now: 'next' },
    { key: 'ArrowUp', was: undefined, now: 'prev' },
  ]);
});

test('a pedal that answers a held switch with more presses cannot hold, and is not scolded', () => {
  const lesson = lessonOf(press('Space'), press('Space'), tapped('Space'));
  expect(lesson).toEqual({ ...newLesson, keys: ['Space'] });
});

test('someone who let go early can still prove the hold at the end', () => {
  const taps = [tapped('Enter'), press('Space'), { type: 'twoSwitches' }];
  expect(mapOf(...taps).canHold).toBe(false);
  expect(mapOf(...taps, held('KeyQ')).canHold).toBe(false);
  expect(mapOf(...taps, held('Space')).canHold).toBe(true);
});

test.each([
  ['ArrowDown', 'That is your Next switch'],
  ['MediaTrackNext', 'Put the pedal in a keyboard mode'],
])('%s is refused as the second switch', (key, words) => {
  const lesson = lessonOf(held('ArrowDown'), press(key));
  expect(wantedAction(lesson)).toBe('prev');
  expect(lesson.problem).toContain(words);
  expect(learn(lesson, press('ArrowUp')).problem).toBeUndefined();
});

test.each([
  [undefined, 'prev'],
  ['playStop', 'playStop'],
  ['nothing', undefined],
])('a fourth switch with the choice %s does %s', (choice, action) => {
  const presses = ['ArrowUp', 'ArrowRight', 'ArrowLeft'].map(press);
  const map = mapOf(held('ArrowDown'), presses, { type: 'spareChoice', choice }, presses);
  expect(actionOfKey(map, 'ArrowLeft')).toBe(action);
  expect(describePedal(map)).toBe('Four switches');
});

test.each([
  ['ArrowRight', true, 'hold Next'],
  ['ArrowRight', false, 'press Previous, then quickly Next'],
  ['Space', false, 'press Play/stop'],
  ['Enter', true, 'press Play/stop'],
  ['ArrowDown', true, 'hold Next'],
  ['ArrowUp', false, 'press Previous, then quickly Next'],
])('after a third press of %s, with hold %s, a row opens by: %s', (third, canHold, words) => {
  const first = canHold ? held('ArrowRight') : tapped('ArrowRight');
  expect(describeOpening(mapOf(first, press('ArrowLeft'), press(third)))).toBe(words);
});

const keys = [...commonPedalKeys, 'KeyA', 'Digit1', '190'];

test('any three keys work on stage and in lists, over any earlier pedal, and move no other', () => {
  const pedal = fc.shuffledSubarray(keys, { minLength: 3, maxLength: 3 });
  const property = fc.property(pedal, pedal, (earlier, sent) => {
    const before = mapOf(earlier.map(press));
    const map = taughtMap(before, lessonOf(sent.map(press)));
    expect(sent.map((key) => actionOfKey(map, key))).toEqual(pedalActions);
    expect(sent.slice(0, 2).map((key) => listActionOfKey(map, key))).toEqual(['next', 'prev']);
    for (const key of keys.filter((other) => !sent.includes(other))) {
      expect(actionOfKey(map, key)).toBe(actionOfKey(before, key));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('whatever is pressed, no key is learnt twice and no media key at all', () => {
  const event = fc.record({
    type: fc.constantFrom('key', 'key', 'key', 'hold', 'holdTimeUp', 'twoSwitches', 'spareChoice'),
    key: fc.constantFrom(...keys, 'AudioVolumeUp'),
    choice: fc.constantFrom(...pedalActions, 'nothing'),
  });
  const property = fc.property(fc.array(event, { maxLength: 30, size: 'max' }), (events) => {
    const map = mapOf(events);
    const mapped = pedalActions.flatMap((action) => map[action]);
    const learnt = learntSwitches(defaultPedalMap, lessonOf(events)).map(({ key }) => key);
    for (const list of [mapped, learnt]) {
      expect([...new Set(list)]).toEqual(list);
      expect(list).not.toContain('AudioVolumeUp');
    }
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

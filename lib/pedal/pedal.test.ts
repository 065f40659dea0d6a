import * as fc from 'fast-check';

import { commonPedalKeys } from './keyNames';
import { createPedal } from './pedal';
import { actionOfKey, pedalMapSchema } from './pedalMap';

const map = pedalMapSchema.parse({});
const wait = (ms) => jest.advanceTimersByTime(ms);

function addScreen(pedal, overrides = {}) {
  const heard = [];
  const stop = pedal.listen({
    map,
    isList: false,
    canHear: () => true,
    onPress: (action) => heard.push(action),
    onHold: (action) => heard.push(`hold ${action}`),
    ...overrides,
  });
  return { heard, stop };
}

function setUp(overrides) {
  const pedal = createPedal();
  const down = (key) => pedal.keyDown({ key, isRepeat: false });
  const repeat = (key) => pedal.keyDown({ key, isRepeat: true });
  const press = (key) => {
    const outcome = down(key);
    pedal.keyUp(key);
    return outcome;
  };
  return { pedal, down, repeat, press, ...addScreen(pedal, overrides) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a press acts on key-down, and each ignored key has its reason', () => {
  const { down, repeat, heard, stop } = setUp();
  expect(down('PageDown')).toBe('acted');
  expect(heard).toEqual(['next']);
  wait(40);
  expect(down('PageDown')).toBe('bounce');
  expect(repeat('PageDown')).toBe('held');
  expect(down('KeyQ')).toBe('unmapped');
  stop();
  expect(down('PageUp')).toBe('unheard');
  expect(heard).toEqual(['next']);
});

test('the debounce is 250 ms for each action, whichever of its keys is pressed', () => {
  const { press, heard } = setUp();
  ['PageDown', 'PageUp', 'Enter'].forEach(press);
  wait(249);
  expect(press('ArrowRight')).toBe('bounce');
  wait(1);
  press('ArrowRight');
  expect(heard).toEqual(['next', 'prev', 'playStop', 'next']);
});

test('a switch that bounces and then stays down for 3 s is one press and one hold', () => {
  const { press, down, repeat, heard } = setUp();
  press('ArrowRight');
  wait(40);
  down('ArrowRight');
  for (let elapsed = 0; elapsed < 3000; elapsed += 30) {
    wait(30);
    repeat('ArrowRight');
  }
  expect(heard).toEqual(['next', 'hold next']);
});

test.each([
  [599, ['prev']],
  [600, ['prev', 'hold prev']],
])('a key that is down for %i ms without repeats gives %j', (ms, expected) => {
  const { pedal, down, heard } = setUp();
  down('ArrowLeft');
  wait(ms);
  pedal.keyUp('ArrowLeft');
  wait(1000);
  expect(heard).toEqual(expected);
});

test('Down steps through a list but never holds', () => {
  const { down, repeat, heard } = setUp({ isList: true });
  down('ArrowDown');
  wait(2000);
  repeat('ArrowDown');
  expect(heard).toEqual(['next']);
});

test('when a release may have been missed, only a repeat makes a hold', () => {
  const { pedal, down, repeat, heard } = setUp();
  down('ArrowRight');
  pedal.doubtRelease();
  wait(700);
  expect(heard).toEqual(['next']);
  repeat('ArrowRight');
  expect(heard).toEqual(['next', 'hold next']);
});

test('nothing of the press that opens a screen reaches that screen', () => {
  const { pedal, down, repeat, heard } = setUp({ isList: true });
  down('Enter');
  wait(20);
  down('Enter');
  const stage = addScreen(pedal);
  wait(20);
  down('Enter');
  wait(700);
  repeat('Enter');
  pedal.keyUp('Enter');
  expect(heard).toEqual(['playStop']);
  expect(stage.heard).toEqual([]);
});

test('only the newest listener that can hear is told', () => {
  const { pedal, press, heard } = setUp();
  const front = addScreen(pedal);
  const covered = addScreen(pedal, { canHear: () => false });
  press('PageDown');
  front.stop();
  press('PageUp');
  expect([heard, front.heard, covered.heard]).toEqual([['prev'], ['next'], []]);
});

test.each([
  ['Enter', true, 'acted'],
  ['Enter', false, 'unheard'],
  ['ArrowDown', false, 'unheard'],
  ['PageDown', false, 'acted'],
])('%s from a text field, with isList %s, is %s', (key, isList, outcome) => {
  const { pedal } = setUp({ isList });
  expect(pedal.keyDown({ key, isRepeat: false, isFromField: true })).toBe(outcome);
});

test('in any stream of keys, a press acts exactly when its action has rested for 250 ms', () => {
  const keyEvent = fc.record({
    key: fc.constantFrom(...commonPedalKeys),
    kind: fc.constantFrom('down', 'down', 'repeat', 'up'),
    gapMs: fc.oneof(fc.nat(60), fc.nat(700), fc.constantFrom(249, 250)),
  });
  const property = fc.property(fc.array(keyEvent, { maxLength: 80, size: 'max' }), (events) => {
    const { pedal, down, repeat, heard } = setUp({ onHold: () => {} });
    const actedAt = { next: -Infinity, prev: -Infinity, playStop: -Infinity };
    const expected = [];
    for (const { key, kind, gapMs } of events) {
      wait(gapMs);
      ({ down, repeat, up: pedal.keyUp })[kind](key);
      const action = actionOfKey(map, key);
      if (kind === 'down' && action && Date.now() - actedAt[action] >= 250) {
        actedAt[action] = Date.now();
        expected.push(action);
      }
    }
    wait(5000);
    expect(heard).toEqual(expected);
  });
  fc.assert(property, { seed: 250, numRuns: 200 });
});

describe('a pedal that cannot hold', () => {
  const rocking = { map: { ...map, canHold: false }, isList: true, takesRock: true };

  function heardOf(steps, overrides) {
    const { press, heard } = setUp({ ...rocking, ...overrides });
    for (const step of steps) (typeof step === 'number' ? wait : press)(step);
    return heard;
  }

  test.each([
    [['PageUp', 700, 'PageDown'], 'prev, hold next'],
    [['PageUp', 701, 'PageDown'], 'prev, next'],
    [['PageDown', 300, 'PageUp'], 'next, prev'],
    [['ArrowUp', 300, 'ArrowDown'], 'prev, next'],
    [['PageUp', 40, 'PageUp', 300, 'PageDown', 40, 'PageDown'], 'prev, hold next'],
    [['PageUp', 300, 'PageUp', 300, 'PageDown'], 'prev, prev, next'],
    [['PageUp', 900, 'PageUp', 300, 'PageDown', 300, 'PageDown'], 'prev, prev, hold next, next'],
  ])('%j is heard as %s', (steps, expected) => {
    expect(heardOf(steps).join(', ')).toBe(expected);
  });

  test.each([[{ takesRock: false }], [{ map }]])('only rocks where that is asked for', (other) => {
    expect(heardOf(['PageUp', 300, 'PageDown'], other)).toEqual(['prev', 'next']);
  });

  test('does not rock across two screens', () => {
    const { pedal, press } = setUp(rocking);
    press('PageUp');
    const front = addScreen(pedal, rocking);
    press('PageDown');
    expect(front.heard).toEqual(['next']);
  });

  test('leaves a keyboard on the same device its long press', () => {
    const { down, heard } = setUp(rocking);
    down('ArrowRight');
    wait(600);
    expect(heard).toEqual(['next', 'hold next']);
  });
});

test('a learner takes every key from the screen, but not the ways to move about or leave', () => {
  const { pedal, press, down, repeat, heard } = setUp();
  const learnt = [];
  pedal.listen({
    canHear: () => true,
    onKey: (key) => learnt.push(key),
    onKeyHold: (key) => learnt.push(`hold ${key}`),
  });
  repeat('Enter');
  for (const key of ['Tab', 'Shift', 'Escape', 'GoBack']) expect(press(key)).toBe('unheard');
  expect(pedal.keyDown({ key: 'KeyR', isRepeat: false, isShortcut: true })).toBe('unheard');
  press('PageDown');
  press('Space');
  wait(40);
  down('Space');
  wait(3000);
  expect(learnt).toEqual(['PageDown', 'Space', 'hold Space']);
  expect(heard).toEqual([]);
});

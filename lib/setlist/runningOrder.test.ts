import * as fc from 'fast-check';

import { arrange, selectedIndexOf, startOrder } from './runningOrder';

const next = { type: 'step', by: 1 };
const previous = { type: 'step', by: -1 };
const carry = { type: 'toggleCarry' };
const hold = { type: 'hold' };

const after = (songs, ...actions) => actions.reduce(arrange, startOrder([...songs]));
const songsOf = (order) => order.slots.map((slot) => slot.songId).join('');

test('steps move the selection and stop at both ends', () => {
  expect(selectedIndexOf(after('ABC', next))).toBe(0);
  expect(selectedIndexOf(after('ABC', next, next, next, next))).toBe(2);
  expect(selectedIndexOf(after('ABC', next, previous, previous))).toBe(0);
  expect(songsOf(after('ABC', next, next, previous))).toBe('ABC');
});

test('a song that is picked up moves with the steps until it is put down', () => {
  expect(songsOf(after('ABC', next, carry, next, next, next))).toBe('BCA');
  expect(songsOf(after('ABC', next, carry, next, carry, next))).toBe('BAC');
});

test('a hold picks up and puts down the song that was selected before the press', () => {
  const pickedUp = after('ABC', next, next, hold);
  expect([selectedIndexOf(pickedUp), pickedUp.isCarrying]).toEqual([0, true]);
  const putDown = [next, next, hold].reduce(arrange, pickedUp);
  expect([songsOf(putDown), putDown.isCarrying]).toEqual(['BAC', false]);
});

test('removing one of two plays of a song keeps the other, and undo puts it back', () => {
  const order = after('ABA');
  const removed = arrange(order, { type: 'remove', key: order.slots[0].key });
  expect(songsOf(removed)).toBe('BA');
  expect(songsOf(arrange(removed, { type: 'restore', slot: order.slots[0], index: 0 }))).toBe(
    'ABA',
  );
});

test('no run of presses adds or loses a song', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('A', 'B', 'C')),
      fc.array(fc.constantFrom(next, previous, carry, hold), { maxLength: 60 }),
      (songs, actions) => {
        const order = after(songs, ...actions);
        expect([...songsOf(order)].sort()).toEqual([...songs].sort());
        expect(order.isCarrying && selectedIndexOf(order) < 0).toBe(false);
      },
    ),
    { seed: 7 },
  );
});

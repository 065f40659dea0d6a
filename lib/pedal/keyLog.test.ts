import { logKey } from './keyLog';
import { createPedal } from './pedal';
import { defaultPedalMap } from './pedalMap';

function setUp() {
  const pedal = createPedal();
  let log = [];
  pedal.listen({ map: defaultPedalMap, canHear: () => true, onPress() {}, onHold() {} });
  pedal.watch((report) => (log = logKey(log, report)));
  return { pedal, lines: () => log.map(({ label, result }) => `${label} – ${result}`) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [{ key: 'PageDown' }, 'Page Down – Next'],
  [{ key: 'ArrowDown' }, 'Down Arrow – Play/stop'],
  [{ key: 'KeyB' }, 'B – Not mapped'],
  [{ key: 'Digit3' }, '3 – Not mapped'],
  [{ key: 'F5' }, 'F5 – Not mapped'],
  [{ key: '190' }, 'Key 190 – Not mapped'],
  [{ key: 'AudioVolumeUp' }, 'Volume Up – Ignored: media key'],
  [{ key: 'Tab' }, 'Tab – Ignored: system key'],
  [{ key: '' }, 'Key – Ignored: system key'],
  [{ key: 'ArrowLeft', isShortcut: true }, 'Left Arrow – Ignored: shortcut'],
])('%j is logged as %s', (down, line) => {
  const { pedal, lines } = setUp();
  pedal.keyDown({ isRepeat: false, ...down });
  expect(lines()).toEqual([line]);
});

test('the newest four lines are kept, a bounce with its time and a hold as one line', () => {
  const { pedal, lines } = setUp();
  for (const key of ['Enter', 'Space', 'ArrowRight']) pedal.keyDown({ key, isRepeat: false });
  for (let repeats = 0; repeats < 75; repeats += 1) {
    jest.advanceTimersByTime(40);
    pedal.keyDown({ key: 'ArrowRight', isRepeat: repeats > 0 });
  }
  expect(lines()).toEqual([
    'Right Arrow – Held down: counts once',
    'Right Arrow – Ignored: repeat after 40 ms',
    'Right Arrow – Next',
    'Space – Not mapped',
  ]);
});

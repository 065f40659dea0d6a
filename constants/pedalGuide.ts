export type DeviceKind = 'ios' | 'android' | 'computer';

const PAIRING_MODE = 'Switch the pedal on, ready to pair. Its manual says how';
const KEYBOARD_MODE = 'Put the pedal in a keyboard mode, if it has modes';
const TEST = 'Press a switch and watch the key tester';

export const pairingGuides: Record<DeviceKind, { label: string; steps: string[]; note: string }> = {
  ios: {
    label: 'iOS',
    steps: [PAIRING_MODE, 'Open Settings, then Bluetooth, and tap the pedal', KEYBOARD_MODE, TEST],
    note: 'On an iPhone or iPad, turn Full Keyboard Access off: it can swallow the pedal’s keys.',
  },
  android: {
    label: 'Android',
    steps: [PAIRING_MODE, 'In Bluetooth settings, pair it as a new device', KEYBOARD_MODE, TEST],
    note: 'A paired pedal hides the on-screen keyboard. Android has a keyboard setting to keep it.',
  },
  computer: {
    label: 'Computer',
    steps: [PAIRING_MODE, 'Add it in the computer’s Bluetooth settings', KEYBOARD_MODE, TEST],
    note: 'Keep the Footlines window in front. The computer’s own keyboard works as a pedal too.',
  },
};

/** What the left and right switches send. docs/pedals.md gives each line's source. */
export const pedalModes = [
  { pedal: 'AirTurn DUO, QUAD', sends: 'Up/Down. A second pair of switches sends Left/Right.' },
  {
    pedal: 'iRig BlueTurn',
    sends: 'Up/Down as shipped, with Page Up/Down and Left/Right modes. It cannot hold a key.',
  },
  { pedal: 'Coda STOMP', sends: 'Left/Right or Up/Down, by its Mode button.' },
  {
    pedal: 'PageFlip, M-Vave',
    sends: 'Page Up/Down, Left/Right, Up/Down and, on some, Space/Enter, by mode.',
  },
  { pedal: 'Donner', sends: 'Page Up/Down, Up/Down or media keys, by mode.' },
];

export const pedalTroubles = [
  {
    trouble: 'The tester shows nothing',
    remedy:
      'Check that the pedal is connected in Bluetooth settings, then change its mode: mouse, media, MIDI and makers’ own modes send no keys. On iOS, turn Full Keyboard Access off.',
  },
  {
    trouble: 'The right switch stops the track',
    remedy:
      'Many pedals ship sending Up/Down, and Down is Play/stop until you change it. Run “Set up my pedal”.',
  },
  {
    trouble: 'The first press is missed',
    remedy:
      'Some pedals sleep, and the first press only wakes them. After a break, wake yours before the song starts.',
  },
  {
    trouble: 'A press just after typing is missed',
    remedy:
      'On a phone or tablet, a search box keeps the pedal’s keys for 4 seconds after you type. Tap Search on the keyboard, or tap a song, to get them back sooner.',
  },
  {
    trouble: 'Holding a switch opens nothing',
    remedy:
      'Some pedals cannot hold a key. “Set up my pedal” finds that out, and gives you another way to open a song by foot.',
  },
  {
    trouble: 'The on-screen keyboard has gone',
    remedy:
      'The device takes a paired pedal for a keyboard. Switch the pedal off to type. Android has a keyboard setting to keep both.',
  },
];

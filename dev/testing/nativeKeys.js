// Lets expo-key-event's own JavaScript run in jest, over a stand-in for its hidden native view.
const { act } = require('@testing-library/react-native');
const { Platform } = require('react-native');

const expo = jest.requireActual('expo');

const keyView = Object.assign(new expo.EventEmitter(), {
  exists: false,
  hasFocus: false,
  startListening() {
    if (!keyView.exists) Object.assign(keyView, { exists: true, hasFocus: true });
  },
  stopListening: () => void Object.assign(keyView, { exists: false, hasFocus: false }),
});

const orKeyView = (find) => (name) => (name === 'ExpoKeyEvent' ? keyView : find(name));
const expoWithKeyView = {
  ...expo,
  requireNativeModule: orKeyView(expo.requireNativeModule),
  requireOptionalNativeModule: orKeyView(expo.requireOptionalNativeModule),
};

// The native view sends iOS's UIKeyboardHIDUsage or Android's KeyEvent code, as a string.
const codes = {
  pageDown: { ios: 78, android: 93 },
  pageUp: { ios: 75, android: 92 },
  right: { ios: 79, android: 22 },
  left: { ios: 80, android: 21 },
  down: { ios: 81, android: 20 },
  up: { ios: 82, android: 19 },
  enter: { ios: 40, android: 66 },
  keypadEnter: { ios: 88, android: 160 },
  space: { ios: 44, android: 62 },
  volumeUp: { ios: 128, android: 24 },
  back: { ios: 41, android: 4 },
};
const unnamedKeys = ['keypadEnter', 'volumeUp', 'back'];

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function send(event, name, fields) {
  const key = String(codes[name][Platform.OS]);
  // In development the library warns of each number that it has no name for.
  const warn = unnamedKeys.includes(name) && jest.spyOn(console, 'warn').mockImplementation();
  if (keyView.hasFocus) act(() => keyView.emit(event, { key, repeat: false, ...fields }));
  if (warn) warn.mockRestore();
}

/** Android repeats a held key after half a second; iOS does not. */
function press(name, forMs = 100, fields = {}) {
  send('onKeyPress', name, fields);
  for (let elapsed = 50; elapsed <= forMs; elapsed += 50) {
    wait(50);
    if (Platform.OS === 'android' && elapsed >= 500) send('onKeyPress', name, { repeat: true });
  }
  send('onKeyRelease', name);
  wait(200);
}

module.exports = { expoWithKeyView, keyView, press, send, wait };

// What browsers and Node provide, but React Native 0.86 (Hermes 250829098) with Expo 57 does not.
// Sources: include/hermes/VM/NativeFunctions.def in facebook/hermes, and expo/src/winter/.

const missingGlobals = [
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'document',
  'DOMParser',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'MessageChannel',
  'sessionStorage',
  'SharedArrayBuffer',
  'WebAssembly',
  'window',
  'Worker',
];

const missingStaticsByObject = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  navigator: ['clipboard', 'language', 'locks', 'onLine', 'storage'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const missingMethods = [
  'getOrInsert',
  'getOrInsertComputed',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
  'transferToFixedLength',
];

/** @type {{ object?: string, property: string }[]} */
const missingProperties = [
  ...Object.entries(missingStaticsByObject).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
  ...missingMethods.map((property) => ({ property })),
];

module.exports = { missingGlobals, missingProperties };

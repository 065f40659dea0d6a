import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder for Hermes supports only UTF-8. Imported files may be UTF-16 or Windows-1252.
globalThis.TextDecoder = TextDecoder;

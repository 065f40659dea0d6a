// Imported first, so that its globals cannot overwrite the polyfill below.
import 'expo';
import './services/textDecoderPolyfill';
import './services/browserBack';
import 'expo-router/entry';

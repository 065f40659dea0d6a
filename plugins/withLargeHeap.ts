import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * `File.bytes()` holds two copies of a file on Android's Java heap. Hashing a 50 MB track therefore
 * takes 100 MB, and the default heap limit of a low-end phone is 128 MB.
 */
export const withLargeHeap: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$;
    application['android:largeHeap'] = 'true';
    return manifest;
  });

import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * On an Android device set to Arabic or Hebrew, React Native would mirror the English interface and
 * move the page-turn zone to the lower left. The direction of lyrics does not depend on this.
 */
export const withLeftToRightLayout: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$;
    application['android:supportsRtl'] = 'false';
    return manifest;
  });

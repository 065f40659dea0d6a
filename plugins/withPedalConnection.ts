import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A pedal that connects or wakes changes Android's "navigation" configuration. Unless the activity
 * says that it handles this itself, Android restarts it, in the middle of a song.
 */
export const withPedalConnection: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const handled = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return manifest;
  });

import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_CAP_MB = 1024;

/** Android caps AsyncStorage at 6 MB, which a large library outgrows. The cap reserves no space. */
export const withLargeLibrary: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return gradle;
  });

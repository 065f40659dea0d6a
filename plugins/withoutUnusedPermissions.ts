import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

/** Expo's template and expo-file-system add these. The system's file picker needs none of them. */
export const withoutUnusedPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(config, [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
  ]);

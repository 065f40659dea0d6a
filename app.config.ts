// Lets Expo's config loader follow the TypeScript imports below.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './constants/colors';
import { description, version } from './package.json';
import { withAccentColor } from './plugins/withAccentColor';
import { withLargeHeap } from './plugins/withLargeHeap';
import { withLargeLibrary } from './plugins/withLargeLibrary';
import { withLeftToRightLayout } from './plugins/withLeftToRightLayout';
import { withoutUnusedPermissions } from './plugins/withoutUnusedPermissions';
import { withPedalConnection } from './plugins/withPedalConnection';

const APP_ID = 'app.footlines';

const config: ExpoConfig = {
  name: 'Footlines',
  slug: 'footlines',
  scheme: 'footlines',
  description,
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: colors.page,
  primaryColor: colors.crimson,
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: colors.crimson,
    },
  },
  web: {
    output: 'single',
    lang: 'en-GB',
    themeColor: colors.page,
    favicon: './assets/images/favicon.png',
  },
  plugins: [
    // No async routes: a screen must open even if the signal goes before its first visit.
    'expo-router',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    // Without the scene life cycle, an app built with Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 240, backgroundColor: colors.page },
    ],
  ],
  extra: {
    supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL,
    supabaseAnonKey: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
  },
};

const androidPlugins = [
  withAccentColor,
  withLargeHeap,
  withLargeLibrary,
  withLeftToRightLayout,
  withoutUnusedPermissions,
  withPedalConnection,
];

export default androidPlugins.reduce((result, applyPlugin) => applyPlugin(result), config);

import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Introspection runs every config plugin, as `expo prebuild` does, and writes nothing.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SUPABASE_URL: 'https://project.invalid',
      EXPO_PUBLIC_SUPABASE_ANON_KEY: 'public-key',
    },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const activity = application.activity[0].$;

function runAutolinking(command) {
  const commandLine = `npx expo-modules-autolinking ${command} --platform android --json`;
  return JSON.parse(execSync(commandLine, { encoding: 'utf8' }));
}

function listLibraryPermissions() {
  const expoModules = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const { dependencies } = runAutolinking('react-native-config');
  const reactNativeModules = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...expoModules, ...reactNativeModules]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

/** The permissions of a release build, after Gradle has merged the libraries' manifests. */
function listMergedPermissions() {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].sort();
}

test('the Supabase settings reach the app', () => {
  expect(config.extra).toMatchObject({
    supabaseUrl: 'https://project.invalid',
    supabaseAnonKey: 'public-key',
  });
});

test('neither a connecting pedal nor a turn of the phone restarts the Android activity', () => {
  expect(activity['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'navigation',
      'keyboard',
      'keyboardHidden',
      'orientation',
      'screenSize',
    ]),
  );
});

test('Android has room for a large library', () => {
  const caps = android.gradleProperties.filter(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(caps.map(({ value }) => value)).toEqual(['1024']);
});

test('a track may play in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  const services = application.service.map(({ $ }) => $['android:foregroundServiceType']);
  expect(services).toEqual(['mediaPlayback']);
});

test('Android requests only the permissions for playback, the network and haptics', () => {
  expect(listMergedPermissions()).toEqual([
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
});

test('iOS requests only the local network, which development builds use to find Metro', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
});

test('Android has enough heap to hash the largest track', () => {
  expect(application.$['android:largeHeap']).toBe('true');
});

test('a right-to-left system language does not mirror the layout on Android', () => {
  expect(application.$['android:supportsRtl']).toBe('false');
});

test('Android’s own controls use the primary colour', () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(theme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorPrimary' });
});

test('phones and tablets turn both ways', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(activity['android:screenOrientation']).toBe('unspecified');
});

test('iOS uses the scene life cycle', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

import { execSync } from 'node:child_process';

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
const permissions = manifest['uses-permission'].map(({ $ }) => $['android:name']);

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
  expect(permissions).toContain('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK');
  const services = application.service.map(({ $ }) => $['android:foregroundServiceType']);
  expect(services).toEqual(['mediaPlayback']);
});

test('the app never asks for the microphone', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(permissions.join()).not.toMatch(/RECORD_AUDIO|MICROPHONE/);
});

test('phones and tablets turn both ways', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(activity['android:screenOrientation']).toBe('unspecified');
});

test('iOS uses the scene life cycle', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

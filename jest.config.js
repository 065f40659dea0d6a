const { moduleNameMapper, transformIgnorePatterns } = require('jest-expo/jest-preset');
const { transform: nodeTransform } = require('jest-expo/node/jest-preset');

// Packages that ship only ES modules or TypeScript, so Babel must read them too.
const UNCOMPILED_PACKAGES =
  '@exodus|@nkzw|@noble|@10play|@rn-primitives|ensure-string|linebreak|unicode-trie';

const shared = {
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`),
  ),
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|ios|android)/'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{components,contexts,hooks,services}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/nativeMocks.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['<rootDir>/{constants,dev,editor-web,lib,plugins,supabase}/**/*.test.{ts,tsx}'],
  transform: nodeTransform,
  moduleNameMapper,
};

module.exports = {
  // A file's first test also waits for Babel to compile React Native.
  testTimeout: 120_000,
  projects: [node, phone('ios'), phone('android')],
};

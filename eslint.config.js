const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const { missingGlobals, missingProperties } = require('./dev/hermes/missingApis');

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

// What each folder may import besides itself. None of them may import dev/ or e2e/.
const RULES_AND_TOKENS = ['lib', 'constants', 'supabase'];
const MAY_IMPORT = {
  app: ['components', 'hooks', 'contexts', ...RULES_AND_TOKENS],
  components: ['hooks', 'contexts', 'editor-web', ...RULES_AND_TOKENS],
  hooks: ['contexts', 'services', 'editor-web', ...RULES_AND_TOKENS],
  contexts: ['services', ...RULES_AND_TOKENS],
  services: RULES_AND_TOKENS,
  'editor-web': RULES_AND_TOKENS,
  lib: RULES_AND_TOKENS,
  constants: [],
  supabase: [],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: [...Object.keys(MAY_IMPORT), 'dev', 'e2e'].filter(
    (other) => other !== folder && !allowed.includes(other),
  ),
  message: `${folder}/ may import ${allowed.join(', ') || 'no other folder'}.`,
}));

const ICON_ROOT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the root bundles every icon.',
};

const FRAMEWORKS = {
  regex: '^(react|expo)($|[-/])|^@(react-native|expo)',
  message: 'Rules run in plain Node: declare an interface here and implement it in services/.',
};

const HERMES_MESSAGE = 'Hermes and Expo’s polyfills lack it, so it throws on iOS and Android.';

const COLOUR = String.raw`/^#[\da-f]{3,4}$|#[\da-f]{6}([\da-f]{2})?\b|\b(rgb|hsl)a?\(/i`;

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '.expo',
    'dist',
    'ios',
    'android',
    'test-results',
    'editor-web/generated',
  ]),
  expoConfig,
  {
    files: ['*.js', 'dev/**/*.js'],
    languageOptions: { globals: { ...globals.node, jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      'no-restricted-imports': ['error', { paths: [ICON_ROOT] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['constants/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOUR}], TemplateElement[value.raw=${COLOUR}]`,
          message: 'Colours belong in constants/.',
        },
      ],
    },
  },
  {
    files: [
      '{app,components,constants,contexts,hooks,lib,services}/**/*.{ts,tsx}',
      'supabase/functions/_shared/*.ts',
    ],
    // The two named services are imported only by `.web` files.
    ignores: [...TESTS, '**/*.web.*', 'services/{indexedDbStorage,persistentStorage}.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...missingGlobals.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...missingProperties.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['{lib,supabase}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_ROOT], patterns: [FRAMEWORKS] }] },
  },
]);

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks', 'theme'];

// These packages touch the device. Only adapters and entry points import them.
const DEVICE_PACKAGES = {
  regex:
    '^(expo-(?!font|image|linear-gradient|splash-screen|status-bar|checkbox)|@react-native-community/)',
  message: 'Use the interface in src/device; an entry point passes the adapter in.',
};
const REACT_PACKAGES = {
  regex: '^(react$|react-native|@react-navigation/)',
  message: 'This layer has no React.',
};
const DATA_PACKAGES = {
  regex: '^(drizzle-orm|openapi-fetch)|/storage/schema/',
  message: 'SQL belongs in src/storage, and HTTP in src/api.',
};
const ALWAYS_RESTRICTED = [
  { regex: '(^|/)dev/', message: 'Production code imports nothing from dev/.' },
  { regex: '/device/expo/', message: 'Only an entry point imports an adapter.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import the icon or the function; the barrel adds to the bundle.',
  },
  { regex: '^zod(?!/v3$)', message: 'Import zod/v3; the other entry points bundle every locale.' },
];

const WEB_BRANCH = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'src/ is written for phones; the dev entry point passes stand-ins to the browser.',
};
const LITERAL_COLOR = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{6,8}$|rgba?\\()/]',
  message: 'Take colors from the theme.',
};

/** Keeps `directories` from importing the `higherLayers` of src/ and the `patterns`. */
function restrictLayer(directories, higherLayers, patterns) {
  const layerPatterns = higherLayers.map((layer) => ({
    // The generated API types define the records, so every layer may import them.
    regex: `^(\\.\\./)+${layer}/(?!schema\\.generated)`,
    message: `${directories.join(', ')} must not depend on ${layer}.`,
  }));
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...ALWAYS_RESTRICTED, ...layerPatterns, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['*.js', 'dev/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-namespace': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // The compiler checks imports, and does it much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', WEB_BRANCH, LITERAL_COLOR],
      'no-restricted-imports': ['error', { patterns: [ALWAYS_RESTRICTED[0]] }],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] } },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: WEB_BRANCH.message }],
    },
  },
  restrictLayer(
    ['domain', 'config'],
    [...UI_LAYERS, 'account', 'sync', 'notifications', 'storage', 'api', 'device'],
    [DEVICE_PACKAGES, REACT_PACKAGES],
  ),
  restrictLayer(
    ['storage', 'api'],
    [...UI_LAYERS, 'account', 'sync', 'notifications'],
    [DEVICE_PACKAGES, REACT_PACKAGES],
  ),
  restrictLayer(
    ['device'],
    [...UI_LAYERS, 'account', 'sync', 'notifications', 'storage', 'api'],
    [],
  ),
  restrictLayer(['account', 'sync', 'notifications'], UI_LAYERS, [DEVICE_PACKAGES, REACT_PACKAGES]),
  restrictLayer(['components', 'hooks', 'theme'], ['screens'], [DEVICE_PACKAGES, DATA_PACKAGES]),
  restrictLayer(['screens', 'navigation'], [], [DEVICE_PACKAGES, DATA_PACKAGES]),
]);

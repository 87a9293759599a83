const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/. Each imports only from those after it. */
const LAYERS = ['screens', 'components', 'store', 'sync', 'storage', 'api', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
  // Every layer may use the generated files in api/.
  except: ['schema.ts', 'limits.ts'],
  message: `${layer}/ cannot import a higher layer. Pass the dependency to its factory.`,
}));

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map((screen) => ({
  target: `src/screens/${screen}`,
  from: 'src/screens',
  except: [screen],
  message: 'A screen cannot import another screen. Move shared code to components/.',
}));

const developmentZone = {
  target: ['src', 'index.ts'],
  from: ['dev', 'e2e', 'test'],
  message: 'The app cannot import development or test code.',
};

/** The index of each of these packages adds megabytes to the bundle. */
const subpathOnlyImports = {
  regex: '^(date-fns|phosphor-react-native|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import by subpath: date-fns/format, phosphor-react-native/src/icons/Heart.',
};

const frameworkImports = {
  regex: '^(react|@react-|expo|@expo)',
  message: 'domain/ holds pure functions and cannot import React or Expo.',
};

const COLOR_PATTERN = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(/i`;

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'dev/public', 'test-results', 'ios', 'android']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript checks these, and they are slow because they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...screenZones, developmentZone] },
      ],
      'no-restricted-imports': ['error', { patterns: [subpathOnlyImports] }],
      'no-console': 'error',
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [subpathOnlyImports, frameworkImports] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Define colors in src/theme.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['e2e/**/*.ts'],
    rules: {
      // A Playwright fixture must destructure its first parameter, and its `use` is not React's.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
      // Metro does not bundle these files.
      'expo/no-dynamic-env-var': 'off',
    },
  },
]);

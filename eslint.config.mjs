import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**'];
const DEV_PACKAGES = ['@keyloom/stand-ins/*', '@keyloom/dev-server/*', '**/dev/**'];
const FRONTEND_EXCLUSIONS = ['@keyloom/backend/*', 'react-native-reanimated', ...DEV_PACKAGES];

function restrictImports(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.output', 'frontend/android', 'frontend/ios']),
  expoConfig,
  {
    rules: {
      // tsc checks module resolution and exported names.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  // frontend/babel.config.js compiles the engine's imports in a form that cannot resolve a cycle.
  { files: ['packages/engine/src/**'], ignores: TEST_FILES, rules: { 'import/no-cycle': 'error' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(
    ['packages/{engine,contracts}/src/**'],
    ['@keyloom/*', 'react', 'react-native', 'node:*', ...DEV_PACKAGES],
    'engine and contracts import no other workspace, no React and no I/O.',
  ),
  restrictImports(
    ['backend/**'],
    ['@keyloom/frontend', '@/*', ...DEV_PACKAGES],
    'The backend imports neither the frontend nor dev/.',
  ),
  restrictImports(['frontend/**'], FRONTEND_EXCLUSIONS, 'The frontend imports neither the backend nor dev/.'),
  restrictImports(
    ['frontend/src/{keyboard,storage}/**', 'frontend/keyboard-entry.ts'],
    [...FRONTEND_EXCLUSIONS, '@/features/*', '@/navigation/*', '@react-navigation/*', 'expo-image'],
    'Code in the keyboard bundle imports no feature, navigation or expo-image module.',
  ),
]);

import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

/** The folders of `src` that each folder may import, besides itself. */
const layers = {
  'src/types': [],
  'src/rules': ['types'],
  'src/services': ['types'],
  'src/store': ['types', 'rules', 'services'],
  'src/components': ['types', 'rules', 'services', 'store'],
  server: ['types', 'rules'],
};

const layerZones = Object.entries(layers).map(([target, allowed]) => ({
  target,
  from: 'src',
  except: [...allowed, target.replace('src/', '')],
}));

// These take props and give elements. The other folders of components each serve a subject.
const plainFolders = ['form', 'progress', 'wording'];
const componentEntries = readdirSync('src/components');
const isPlain = (name: string): boolean => name.includes('.') || plainFolders.includes(name);
const inComponents = (names: string[]): string[] => names.map((name) => `src/components/${name}`);
const plainZone = {
  target: inComponents(componentEntries.filter(isPlain)),
  from: [
    'src/store',
    'src/services',
    ...inComponents(componentEntries.filter((name) => !isPlain(name))),
  ],
  message: 'A plain component gets what it needs through its props.',
};

const screenZones = readdirSync('src/Screens')
  .filter((name) => name !== 'navigation')
  .map((screen) => ({
    target: `src/Screens/${screen}`,
    from: 'src/Screens',
    except: [screen],
    message: 'What screens share belongs in src/components.',
  }));

const deviceLibraries = [
  'zego-*',
  '@react-native-firebase/*',
  'react-native-keychain',
  'react-native-image-crop-picker',
  'expo-document-picker',
  'expo-video',
  'react-native-blob-util',
  'react-native-pdf',
];

export default defineConfig(
  { ignores: ['dist', 'data', '.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['{src,server,scripts}/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, plainZone, ...screenZones, { target: 'src', from: 'server' }] },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.raw=/^'/])",
          message: 'On phones, a string outside <Text> is an error.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...tests, 'src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: deviceLibraries, message: 'Reach it through src/services.' }] },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);

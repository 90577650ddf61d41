import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** The `@halaqa/*` packages that each workspace's source may import. */
const ALLOWED_IMPORTS = {
  'packages/locales': [],
  'packages/contract': ['locales'],
  'packages/moodle': ['locales'],
  'packages/client': ['locales', 'contract'],
  'packages/screens': ['locales', 'contract', 'client'],
  'apps/mobile': ['locales', 'contract', 'client', 'screens'],
  'apps/web': ['locales', 'contract', 'client', 'screens'],
  'apps/server': ['locales', 'contract', 'moodle'],
};
const NODE_WORKSPACES = ['apps/server', 'packages/moodle'];

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-masked-view/masked-view',
  'expo-image-manipulator',
  'react-native-image-picker',
  'react-native-keyboard-controller',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-responsive-dimensions',
  'react-native-share',
  'react-native-video',
];

function restrictImports([workspace, allowedPackages]) {
  const patterns = [
    {
      regex: `^@halaqa/(?!(${allowedPackages.join('|')})(/|$))`,
      message: `${workspace} may import only: ${allowedPackages.join(', ') || 'no workspace'}.`,
    },
    {
      regex: '^(\\.\\./)+((apps|packages|dev|test|bench)/|[\\w-]+/src(/|$))',
      message: 'Import another workspace by its package name.',
    },
  ];
  if (!NODE_WORKSPACES.includes(workspace)) {
    patterns.push({ regex: '^node:', message: `${workspace} does not run on Node.` });
  }
  const paths = [
    { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
    {
      name: 'react-native-responsive-dimensions',
      allowImportNames: ['responsiveHeight', 'responsiveWidth', 'responsiveFontSize'],
      message: 'Its hooks throw on unmount on React Native.',
    },
    { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons singly.' },
    ...(workspace === 'apps/mobile' ? [] : PHONE_ONLY_LIBRARIES).map(name => ({
      name,
      message: 'Use it through the Device interface.',
    })),
  ];
  return {
    files: [`${workspace}/src/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

const MISSING_FROM_HERMES = [
  ...['toSorted', 'toRelative', 'toRelativeCalendar', 'toHuman'].map(property => ({ property })),
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'coverage',
    'test-results',
    'apps/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Forwarding a caught value, whose type is unknown, is deliberate.
      '@typescript-eslint/prefer-promise-reject-errors': ['error', { allowThrowingUnknown: true }],
    },
  },
  {
    files: ['{packages/screens,apps/mobile,apps/web}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{packages/{contract,locales,client,screens},apps/mobile}/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES.map(entry => ({ ...entry, message: 'Hermes does not support it.' })),
      ],
    },
  },
  {
    files: ['apps/mobile/*.config.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', __filename: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  Object.entries(ALLOWED_IMPORTS).map(restrictImports)
);

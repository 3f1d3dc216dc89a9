const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  'expo-clipboard',
  'expo-file-system',
  'expo-video',
  'react-native-create-thumbnail',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-permissions',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-vision-camera',
];

const ENTRY_POINT_IMPORTS = {
  group: ['**/dev/**', '**/web/**'],
  message: 'src/ receives implementations from its entry point.',
};
const DEVICE_IMPORTS = {
  group: [...DEVICE_LIBRARIES, '**/services/native/**'],
  message: 'Use the interface from useServices().',
};
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole barrel file.',
}));

module.exports = [
  {ignores: ['android', '**/build', 'ios', 'server', 'src/api/generated', '**/.expo']},
  ...reactNativeConfig,
  {
    plugins: {'simple-import-sort': simpleImportSort},
    rules: {
      'react/react-in-jsx-scope': 'off',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {paths: BARREL_IMPORTS, patterns: [ENTRY_POINT_IMPORTS, DEVICE_IMPORTS]},
      ],
    },
  },
  {
    files: ['src/services/native/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [ENTRY_POINT_IMPORTS]}]},
  },
];

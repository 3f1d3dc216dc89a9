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

// Each of these works in Chromium, but not on a phone.
const BROWSER_GLOBALS = [
  'Blob',
  'File',
  'FileReader',
  'FormData',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
];
const BROWSER_ONLY_SYNTAX = [
  {
    selector:
      'MemberExpression[object.name="Intl"]:not([property.name=/^(NumberFormat|DateTimeFormat|Collator|PluralRules)$/])',
    message: 'Hermes lacks this Intl API.',
  },
  {
    selector: 'Identifier[name=/^(formatToParts|formatRange|notation|signDisplay)$/]',
    message: 'Hermes on iOS lacks this Intl feature.',
  },
  {
    selector: 'Literal[value=/localhost|127\\.0\\.0\\.1/]',
    message: 'A loopback address is the phone itself. Use getServerUrl.',
  },
  {
    selector:
      'JSXExpressionContainer > LogicalExpression[operator="&&"][left.property.name=/^length$|Count$/]',
    message: 'A value of 0 renders outside <Text>.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/], JSXExpressionContainer[expression.callee.name="t"])',
    message: 'Text must be inside <Text>.',
  },
  {
    selector:
      'TaggedTemplateExpression[tag.name="tw"] TemplateElement[value.raw=/(^| )(fixed|sticky|grid|truncate|cursor-|hover:|whitespace-)/]',
    message: 'This utility has no native style.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name=/ScrollView$/] JSXOpeningElement[name.name=/^(Flat|Flash|Paginated|Post|User)List$/]',
    message: 'A list inside a ScrollView is not virtualized.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name="ScrollView"]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"])) JSXOpeningElement[name.name=/(Field|Input|Sheet)$/]',
    message: 'Without keyboardShouldPersistTaps, the first tap only closes the keyboard.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'The native component reads only accessibilityLabel.',
  },
];

module.exports = [
  {ignores: ['android', '**/build', 'ios', 'server', 'src/api/generated', '**/.expo']},
  ...reactNativeConfig,
  {
    plugins: {'simple-import-sort': simpleImportSort},
    rules: {
      'react/react-in-jsx-scope': 'off',
      'simple-import-sort/imports': 'error',
      'no-duplicate-imports': 'error',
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
      'no-restricted-globals': ['error', '__DEV__', ...BROWSER_GLOBALS],
      'no-restricted-imports': [
        'error',
        {paths: BARREL_IMPORTS, patterns: [ENTRY_POINT_IMPORTS, DEVICE_IMPORTS]},
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {'no-restricted-syntax': ['error', ...BROWSER_ONLY_SYNTAX]},
  },
  {
    files: ['src/services/native/**'],
    rules: {'no-restricted-imports': ['error', {patterns: [ENTRY_POINT_IMPORTS]}]},
  },
];

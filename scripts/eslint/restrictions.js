const testFiles = ['**/*.test.{ts,tsx}'];

const NETWORK_MESSAGE = 'The only network code is the mail socket and store billing.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_FUNCTIONS =
  '/^(fetch|sendBeacon|downloadFileAsync|downloadAsync|uploadAsync|createDownloadResumable|createUploadTask|get(Expo|Device)PushTokenAsync|useIncomingShare|getResolvedSharedPayloadsAsync)$/';

const SOCKET_IMPORTS = { group: ['react-native-tcp-socket'], message: NETWORK_MESSAGE };
const HTTP_IMPORTS = {
  group: ['expo/fetch', 'expo-updates', 'expo-web-browser', 'react-native-webview'],
  message: NETWORK_MESSAGE,
};
const NODE_IMPORTS = { group: ['node:*'], message: 'The phone has no Node modules.' };
const VIEW_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'],
  message: 'Services and parsers run in Node and in the background, without React Native or Expo.',
};
const AD_IMPORTS = {
  group: [
    '@tanstack/*',
    'zustand',
    'expo-sqlite',
    'expo-file-system',
    'expo-secure-store',
    '@react-native-async-storage/*',
    '@react-navigation/*',
  ],
  message: 'Ad code is given a slot id and can reach no document data.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [HTTP_IMPORTS, NODE_IMPORTS, ...patterns] }],
});

const restrictedSyntax = [
  { selector: `MemberExpression[property.name=${NETWORK_FUNCTIONS}]`, message: NETWORK_MESSAGE },
  { selector: `ImportSpecifier[imported.name=${NETWORK_FUNCTIONS}]`, message: NETWORK_MESSAGE },
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a style function on the phone. Use active: classes.',
  },
  {
    selector:
      'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    message: 'NativeWind drops className beside an animated style. Put it on an inner View.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Paper|FlashList|LinearGradient)/] > JSXAttribute[name.name="className"]',
    message: 'className does not reach this component on every platform. Use style or the theme.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes lacks this method.',
  },
];

const restrictionConfigs = [
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'Buffer', message: 'The phone has no Node globals.' },
        { name: '__DEV__', message: 'Stand-ins are handed in by the entry point in dev/.' },
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      ...restrictImports(SOCKET_IMPORTS),
    },
  },
  {
    files: ['src/{services,parsers,database,lib}/**/*.ts'],
    ignores: testFiles,
    rules: restrictImports(VIEW_IMPORTS),
  },
  {
    files: ['src/ads/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: restrictImports(SOCKET_IMPORTS, AD_IMPORTS),
  },
  { files: ['src/platform/phone/mail-socket.ts'], rules: restrictImports() },
];

module.exports = { restrictionConfigs };

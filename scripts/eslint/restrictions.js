const testFiles = ['**/*.test.{ts,tsx}'];

const NETWORK_MESSAGE = 'The only network code is the mail socket and store billing.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_NAMES =
  '/^(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|downloadAsync|uploadAsync|createDownloadResumable|createUploadTask|get(Expo|Device)PushTokenAsync|useIncomingShare|getResolvedSharedPayloadsAsync)$/';

const SOCKET_IMPORTS = { group: ['react-native-tcp-socket'], message: NETWORK_MESSAGE };
const HTTP_IMPORTS = {
  group: ['expo/fetch', 'expo-updates', 'expo-web-browser', 'react-native-webview'],
  message: NETWORK_MESSAGE,
};
// netinfo polls a server unless device.ts has configured it first.
const CONNECTIVITY_IMPORTS = {
  group: ['@react-native-community/netinfo'],
  message: NETWORK_MESSAGE,
};
// These components download the URI that they are given.
const REMOTE_CONTENT_IMPORTS = {
  group: ['react-native', 'react-native-svg', 'react-native-svg/*'],
  importNames: ['Image', 'ImageBackground', 'Networking', 'SvgUri', 'SvgFromUri', 'SvgCssUri'],
  message: NETWORK_MESSAGE,
};
const NODE_IMPORTS = { group: ['node:*'], message: 'The phone has no Node modules.' };
const VIEW_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'],
  message: 'Services and parsers run in Node and in the background, without React Native or Expo.',
};
const AD_MESSAGE = 'Ad code is given a slot id and can reach no document data.';
// Allowlists, so that a new dependency is refused too. boundaries.js covers the app's own modules.
const AD_IMPORTS = [
  { regex: '^(?!(react|react-i18next|react-native)$|@/|\\.)', message: AD_MESSAGE },
  { regex: '^react-native$', allowImportNames: ['StyleSheet', 'View'], message: AD_MESSAGE },
];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [HTTP_IMPORTS, REMOTE_CONTENT_IMPORTS, NODE_IMPORTS, ...patterns] },
  ],
});

const restrictedSyntax = [
  ...[
    `MemberExpression[property.name=${NETWORK_NAMES}]`,
    `MemberExpression[property.value=${NETWORK_NAMES}]`,
    `ObjectPattern > Property[key.name=${NETWORK_NAMES}]`,
    `ImportSpecifier[imported.name=${NETWORK_NAMES}]`,
  ].map((selector) => ({ selector, message: NETWORK_MESSAGE })),
  { selector: 'ImportExpression', message: 'The import restrictions do not see a dynamic import.' },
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
      ...restrictImports(SOCKET_IMPORTS, CONNECTIVITY_IMPORTS),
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
    rules: restrictImports(...AD_IMPORTS),
  },
  { files: ['src/platform/phone/mail-socket.ts'], rules: restrictImports(CONNECTIVITY_IMPORTS) },
  { files: ['src/platform/phone/device.ts'], rules: restrictImports(SOCKET_IMPORTS) },
];

module.exports = { restrictionConfigs };

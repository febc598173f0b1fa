import { execFileSync } from 'node:child_process';
import path from 'node:path';

const AD_FILE = 'src/ads/Slot.tsx';
const SCREEN_FILE = 'src/screens/documents/Screen.tsx';
const SERVICE_FILE = 'src/services/documents/example.ts';

const importNames = (names: string, source: string) =>
  `import { ${names} } from '${source}';\n\nexport const value = [${names}];\n`;

const createCases = (filePath: string, expectedMessage: string, sources: string[]) =>
  sources.map((code) => ({ filePath, code, expectedMessage }));

const refusedCases = [
  ...createCases(AD_FILE, 'Ad code is given a slot id', [
    importNames('getRootServices', '@/services/root-services'),
    importNames('getRootServices', '../services/root-services'),
    importNames('useServices', '@/hooks/useServices'),
    importNames('useCalendarStore', '@/store/calendar.store'),
    importNames('openDatabase', '@/database/open-database'),
    importNames('useAppNavigation', '@/navigation/useAppNavigation'),
    importNames('DocumentRow', '@/components/documents/DocumentRow'),
    importNames('createPhonePlatform', '@/platform/phone/create-phone-platform'),
    importNames('useRoute', '@react-navigation/native'),
    importNames('useQueryClient', '@tanstack/react-query'),
    importNames('getStringAsync', 'expo-clipboard'),
    importNames('NativeModules', 'react-native'),
    importNames('Linking', 'react-native'),
    "export * from '@/services/root-services';",
  ]),
  ...createCases('src/components/ui/Example.tsx', 'must not reach the services', [
    importNames('useServices', '@/hooks/useServices'),
  ]),
  ...createCases('src/screens/invoice/Screen.tsx', 'Ads appear on list screens only', [
    importNames('AdBanner', '@/components/ads/AdBanner'),
  ]),
  ...[AD_FILE, SCREEN_FILE, SERVICE_FILE, 'src/platform/phone/mail-socket.ts'].flatMap((filePath) =>
    createCases(filePath, 'The only network code', [
      'export const send = (url: string) => fetch(url);',
      importNames('fetch', 'expo/fetch'),
    ]),
  ),
  ...createCases(SCREEN_FILE, 'The only network code', [
    'export const send = (url: string) => globalThis.fetch(url);',
    "export const send = (url: string) => globalThis['fetch'](url);",
    'export const { fetch: send } = globalThis;',
    'export const request = new XMLHttpRequest();',
    'export const request = new global.XMLHttpRequest();',
    'export const connect = (url: string) => new WebSocket(url);',
    'export const send = (url: string) => navigator.sendBeacon(url);',
    importNames('connect', 'react-native-tcp-socket'),
    importNames('refresh', '@react-native-community/netinfo'),
    importNames('getExpoPushTokenAsync', 'expo-notifications'),
    importNames('useIncomingShare', 'expo-sharing'),
    importNames('Image', 'react-native'),
    importNames('SvgUri', 'react-native-svg'),
    "import { File } from 'expo-file-system';\n\nexport const download = File.downloadFileAsync;",
  ]),
  ...createCases(SCREEN_FILE, 'dynamic import', [
    "export const socket = import('react-native-tcp-socket');",
  ]),
  ...createCases(SCREEN_FILE, 'require()', [
    "export const socket = require('react-native-tcp-socket');",
  ]),
  ...createCases(SERVICE_FILE, 'Unexpected console statement', ["console.log('text');"]),
];

const allowedCases = [
  { filePath: AD_FILE, code: importNames('Card', '@/components/ui/Card') },
  { filePath: AD_FILE, code: importNames('View', 'react-native') },
  { filePath: SCREEN_FILE, code: importNames('AdBanner', '@/components/ads/AdBanner') },
  {
    filePath: 'src/platform/phone/mail-socket.ts',
    code: "export { default } from 'react-native-tcp-socket';",
  },
];

const cases = [...refusedCases, ...allowedCases];
let messageLists: string[][];

beforeAll(() => {
  const runnerPath = path.join(__dirname, '../support/lint-sources.cjs');
  const output = execFileSync(process.execPath, [runnerPath], { input: JSON.stringify(cases) });
  messageLists = JSON.parse(output.toString());
});

it.each(refusedCases)('refuses in $filePath: $code', (lintCase) => {
  expect(messageLists[cases.indexOf(lintCase)].join()).toContain(lintCase.expectedMessage);
});

it.each(allowedCases)('allows in $filePath: $code', (lintCase) => {
  expect(messageLists[cases.indexOf(lintCase)]).toEqual([]);
});

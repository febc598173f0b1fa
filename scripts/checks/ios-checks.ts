import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Checks } from './run-checks';

export interface IosIntrospection {
  entitlements: Record<string, unknown>;
  podfileProperties: Record<string, string>;
  expoPlist: Record<string, unknown>;
  infoPlist: Record<string, unknown> & {
    CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  };
}

const EXPECTED_PERMISSION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSContactsUsageDescription',
  'NSFaceIDUsageDescription',
];

// expo-dev-launcher adds this key, with a build phase that strips it from release builds.
const DEVELOPMENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

const EXPECTED_CONTENT_TYPES = [
  'public.xml',
  'app.faldone.p7m',
  'com.apple.mail.email',
  'public.zip-archive',
  'com.adobe.pdf',
];

/** `projectDirectory` is the output of `expo prebuild`, for the files that introspection omits. */
export function createIosChecks(
  { entitlements, podfileProperties, expoPlist, infoPlist }: IosIntrospection,
  projectDirectory: string,
): Checks {
  const readProjectFile = (filePath: string) =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');

  return {
    'iOS builds expo-sqlite with SQLCipher and FTS'() {
      assert.equal(podfileProperties['expo.sqlite.useSQLCipher'], 'true');
      assert.equal(podfileProperties['expo.sqlite.enableFTS'], 'true');
    },
    'The only iOS entitlement is the app group: no push and no iCloud'() {
      assert.deepEqual(entitlements, {
        'com.apple.security.application-groups': ['group.app.faldone'],
      });
    },
    'iOS runs background tasks and no remote notifications'() {
      assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'processing']);
    },
    'iOS over-the-air updates are off'() {
      assert.equal(expoPlist.EXUpdatesEnabled, false);
    },
    "The Files app cannot see the app's directories"() {
      assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
      assert.equal(infoPlist.UIFileSharingEnabled, undefined);
    },
    'iOS declares only the expected permissions'() {
      const keys = Object.keys(infoPlist).filter(
        (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PERMISSION_KEY,
      );
      assert.deepEqual(keys.sort(), EXPECTED_PERMISSION_KEYS);
    },
    'Each iOS permission has an English and a different Italian text'() {
      const readText = (language: string, key: string) =>
        readProjectFile(`Faldone/Supporting/${language}.lproj/InfoPlist.strings`)
          .split('\n')
          .find((line) => line.includes(key));
      for (const key of EXPECTED_PERMISSION_KEYS) {
        const [englishText, italianText] = [readText('en', key), readText('it', key)];
        assert.ok(englishText && italianText && englishText !== italianText, `${key} lacks a text`);
      }
    },
    'The privacy manifest declares no tracking and no collected data'() {
      const privacyManifest = readProjectFile('Faldone/PrivacyInfo.xcprivacy');
      assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
      assert.match(privacyManifest, /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
    },
    'The share extension accepts files and nothing else'() {
      const extensionPlist = readProjectFile('expo-sharing-extension/Info.plist');
      assert.deepEqual(extensionPlist.match(/NSExtensionActivationSupports\w+/g), [
        'NSExtensionActivationSupportsFileWithMaxCount',
      ]);
    },
    'iOS offers the app for opening each file type'() {
      const types = infoPlist.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
      assert.deepEqual(
        EXPECTED_CONTENT_TYPES.filter((type) => !types.includes(type)),
        [],
      );
    },
  };
}

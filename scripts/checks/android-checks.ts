import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import type { AndroidConfig, AndroidManifest } from 'expo/config-plugins';

import type { Checks } from './run-checks';

export interface AndroidIntrospection {
  manifest: AndroidManifest;
  gradleProperties: AndroidConfig.Properties.PropertiesItem[];
}

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  // expo-screen-capture registers its callback at start-up, which throws without this one.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_CALENDAR',
  'WRITE_CONTACTS',
].map((name) => `android.permission.${name}`);

// Maven dependencies add these, and their manifests are not in node_modules.
const EXPECTED_BLOCKED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

const EXPECTED_MIME_TYPES = [
  'text/xml',
  'application/pkcs7-mime',
  'message/rfc822',
  'application/zip',
  'application/pdf',
];

function readPermissions(manifestPath: string): string[] {
  const matches = readFileSync(manifestPath, 'utf8').matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return [...matches].flatMap((match) => match[1] ?? []);
}

export function createAndroidChecks(
  { manifest: { manifest }, gradleProperties }: AndroidIntrospection,
  libraryManifestPaths: string[],
): Checks {
  const application = manifest.application?.[0];
  const permissions = (manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const blockedPermissions = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);

  return {
    'Android builds expo-sqlite with SQLCipher and FTS'() {
      for (const key of ['expo.sqlite.useSQLCipher', 'expo.sqlite.enableFTS']) {
        assert.deepEqual(
          gradleProperties.find((item) => item.type === 'property' && item.key === key),
          { type: 'property', key, value: 'true' },
        );
      }
    },
    'Android backup is off, and device transfer leaves out the archive'() {
      assert.equal(application?.$['android:allowBackup'], 'false');
      assert.equal(
        application.$['android:dataExtractionRules'],
        '@xml/secure_store_data_extraction_rules',
      );
    },
    'Android over-the-air updates are off'() {
      const setting = application?.['meta-data']?.find(
        ({ $ }) => $['android:name'] === 'expo.modules.updates.ENABLED',
      );
      assert.equal(setting?.$['android:value'], 'false');
    },
    'The app and its libraries request only the expected Android permissions'() {
      const requestedPermissions = new Set([
        ...permissions.map((permission) => permission['android:name']),
        ...libraryManifestPaths.flatMap(readPermissions),
      ]);
      for (const name of blockedPermissions) requestedPermissions.delete(name);
      assert.deepEqual([...requestedPermissions].sort(), EXPECTED_PERMISSIONS);
    },
    'Android blocks push, the install referrer and the advertising id'() {
      assert.deepEqual(
        EXPECTED_BLOCKED_PERMISSIONS.filter((name) => !blockedPermissions.includes(name)),
        [],
      );
    },
    'Android offers the app for sharing and opening each file type'() {
      const filters = application?.activity?.[0]?.['intent-filter'] ?? [];
      for (const action of ['SEND', 'SEND_MULTIPLE', 'VIEW']) {
        const mimeTypes = filters
          .filter((item) => item.action?.[0]?.$['android:name'].endsWith(`.action.${action}`))
          .flatMap((item) => item.data ?? [])
          .map(({ $ }) => $['android:mimeType']);
        const missingTypes = EXPECTED_MIME_TYPES.filter((type) => !mimeTypes.includes(type));
        assert.deepEqual(missingTypes, [], `${action} lacks ${missingTypes.join(', ')}`);
      }
    },
  };
}

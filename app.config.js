const path = require('node:path');

const { version } = require('./package.json');
const permissionTexts = require('./plugins/permission-texts');

const APPLICATION_ID = 'app.faldone';
const P7M_TYPE_IDENTIFIER = `${APPLICATION_ID}.p7m`;

// Above MAX_FILES_PER_BATCH, so that the app names the limit instead of leaving the share sheet.
const MAX_SHARED_FILE_COUNT = 1000;

const ANDROID_MIME_TYPES = [
  'text/xml',
  'application/xml',
  'application/pkcs7-mime',
  'application/x-pkcs7-mime',
  'message/rfc822',
  'application/zip',
  'application/x-zip-compressed',
  'application/pdf',
  // Most providers have no type for P7M.
  'application/octet-stream',
];

// Libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.android.gms.permission.AD_ID',
];

const declareApiReasons = (category, reasons) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** @type {import('expo/config').ExpoConfig['ios']} */
const ios = {
  bundleIdentifier: APPLICATION_ID,
  infoPlist: {
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Invoices, signed files, emails and archives',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          'public.xml',
          P7M_TYPE_IDENTIFIER,
          'public.email-message',
          'com.apple.mail.email',
          'public.zip-archive',
          'com.adobe.pdf',
        ],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: P7M_TYPE_IDENTIFIER,
        UTTypeDescription: 'P7M',
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['p7m'],
          'public.mime-type': ['application/pkcs7-mime', 'application/x-pkcs7-mime'],
        },
      },
    ],
    // "Open with" then hands over a copy, which the app may move and delete.
    LSSupportsOpeningDocumentsInPlace: false,
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      declareApiReasons('UserDefaults', ['CA92.1', '1C8F.1']),
      declareApiReasons('FileTimestamp', ['C617.1', '3B52.1']),
      declareApiReasons('DiskSpace', ['E174.1']),
      declareApiReasons('SystemBootTime', ['35F9.1']),
    ],
  },
};

/**
 * dev/ is a second project root with this same configuration, so paths follow `projectRoot`.
 *
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = ({ projectRoot }) => {
  const resolvePath = (repositoryPath) =>
    `./${path.relative(projectRoot, path.join(__dirname, repositoryPath))}`;

  return {
    name: 'Faldone',
    slug: 'faldone',
    scheme: 'faldone',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    updates: { enabled: false },
    locales: { en: { ios: permissionTexts.en }, it: { ios: permissionTexts.it } },
    ios,
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon-monochrome.png'),
        backgroundColor: '#0C1116',
      },
      intentFilters: [
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
        },
      ],
    },
    plugins: [
      // Mods run in reverse order, so this one sees what the plugins below it added.
      resolvePath('plugins/with-local-notifications-only.js'),
      resolvePath('plugins/with-consumed-launch-intent.js'),
      ['expo-sqlite', { useSQLCipher: true, enableFTS: true }],
      ['expo-secure-store', { faceIDPermission: permissionTexts.en.NSFaceIDUsageDescription }],
      [
        'expo-local-authentication',
        { faceIDPermission: permissionTexts.en.NSFaceIDUsageDescription },
      ],
      ['expo-contacts', { contactsPermission: permissionTexts.en.NSContactsUsageDescription }],
      [
        'expo-calendar',
        {
          calendarPermission: permissionTexts.en.NSCalendarsUsageDescription,
          remindersPermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: resolvePath('assets/notification-icon.png'), color: '#2F7D52' },
      ],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            appGroupId: `group.${APPLICATION_ID}`,
            extensionBundleIdentifier: `${APPLICATION_ID}.share`,
            activationRule: { supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: ANDROID_MIME_TYPES,
            multipleShareMimeTypes: ANDROID_MIME_TYPES,
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-icon.png'),
          imageWidth: 160,
          backgroundColor: '#F3F3F0',
          dark: { backgroundColor: '#090C10' },
        },
      ],
      ['expo-localization', { supportedLocales: ['it', 'en'] }],
      'expo-background-task',
      'react-native-quick-crypto',
    ],
  };
};

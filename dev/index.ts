import '@/lib/install-text-decoder';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type * as BrowserEntry from './browser/create-browser-root';
import type * as PhoneEntry from './create-phone-root';

// Each branch loads lazily, because the phone's adapters throw in a browser when they are imported.
registerRootComponent(
  Platform.OS === 'web'
    ? (require('./browser/create-browser-root') as typeof BrowserEntry).createBrowserRoot()
    : (require('./create-phone-root') as typeof PhoneEntry).createPhoneRoot(),
);

import '@/lib/install-text-decoder';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { ProPromotionSlot } from '@/ads/ProPromotionSlot';
import { App } from '@/App';
import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';
import { createImapClient } from '@/platform/imap/imap-client';
import { defineMailSyncTask } from '@/platform/phone/background-tasks';
import { createStoreBilling } from '@/platform/phone/billing/store-billing';
import { createPhonePlatform } from '@/platform/phone/create-phone-platform';
import { connectPhoneSocket } from '@/platform/phone/mail-socket';
import { runBackgroundMailSync } from '@/services/mail/background-sync';

const platform = createPhonePlatform({
  // `npm run update-trusted-list` writes this file, and Metro evaluates it on the first call.
  getTrustedList: () => require('./generated/trusted-list.json') as TrustedList,
  AdSlot: ProPromotionSlot,
  billing: createStoreBilling(),
  mailClient: createImapClient(connectPhoneSocket),
});

defineMailSyncTask(() => runBackgroundMailSync(platform));

registerRootComponent(() => createElement(App, { platform }));

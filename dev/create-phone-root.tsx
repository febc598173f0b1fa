import type { ComponentType } from 'react';
import { subtle } from 'react-native-quick-crypto';

import { defineMailSyncTask } from '@/platform/phone/background-tasks';
import { createPhonePlatform } from '@/platform/phone/create-phone-platform';
import { createDevice } from '@/platform/phone/device';
import { runBackgroundMailSync } from '@/services/mail/background-sync';

import { createFakeAds } from './ads.fake';
import { createFakeBilling } from './billing.fake';
import type { SigningSubtle } from '../test/builders/certificate-signature';
import { createCommonControls } from './control-panel/common-controls';
import { createDevSession } from './dev-session';
import { DevApp } from './DevApp';
import { getTrustedList } from './get-trusted-list';
import { createFakeMailClient } from './mail.fake';

/** The phone's real adapters, except for the three that need an account or a vendor. */
export function createPhoneRoot(): ComponentType {
  const ads = createFakeAds();
  const billing = createFakeBilling(createDevice());
  const signingSubtle = subtle as unknown as SigningSubtle;
  const mailClient = createFakeMailClient(signingSubtle);
  const platform = createPhonePlatform({ getTrustedList, AdSlot: ads.AdSlot, billing, mailClient });
  defineMailSyncTask(() => runBackgroundMailSync(platform));

  const session = createDevSession(platform);
  const controls = createCommonControls({
    session,
    ads,
    billing,
    mailClient,
    subtle: signingSubtle,
  });
  session.startApp();

  return function PhoneRoot() {
    return <DevApp session={session} controls={controls} />;
  };
}

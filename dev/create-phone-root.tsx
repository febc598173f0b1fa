import type { ComponentType } from 'react';
import { subtle } from 'react-native-quick-crypto';

import { createPhonePlatform } from '@/platform/phone/create-phone-platform';

import { createFakeAds } from './ads.fake';
import { createFakeBilling } from './billing.fake';
import type { SigningSubtle } from './builders/certificate-signature';
import { createCommonControls } from './control-panel/common-controls';
import { createDevSession } from './dev-session';
import { DevApp } from './DevApp';
import { getTrustedList } from './get-trusted-list';
import { createFakeMailClient } from './mail.fake';

/** The phone's real adapters, except for the three that need an account or a vendor. */
export function createPhoneRoot(): ComponentType {
  const ads = createFakeAds();
  const billing = createFakeBilling();
  const mailClient = createFakeMailClient();
  const platform = createPhonePlatform({ getTrustedList, AdSlot: ads.AdSlot, billing, mailClient });

  const session = createDevSession(platform);
  const controls = createCommonControls({
    session,
    ads,
    billing,
    mailClient,
    subtle: subtle as unknown as SigningSubtle,
  });
  session.startApp();

  return function PhoneRoot() {
    return <DevApp session={session} controls={controls} />;
  };
}

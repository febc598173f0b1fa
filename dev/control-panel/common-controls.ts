import type { FakeAds } from '../ads.fake';
import type { BillingOutcome, FakeBilling } from '../billing.fake';
import type { SigningSubtle } from '../../test/builders/certificate-signature';
import type { DevSession } from '../dev-session';
import { TEST_MAIL_ACCOUNT, type FakeMailClient, type MailOutcome } from '../mail.fake';
import type { Control, Controls } from './control.types';
import { createToggle } from './create-toggle';
import { buildInvoiceMessage, loadSampleDocuments, loadStressDocuments } from './load-documents';

interface Dependencies {
  session: DevSession;
  ads: FakeAds;
  billing: FakeBilling;
  mailClient: FakeMailClient;
  /** Signs the sample envelopes; the app's own `Cryptography` only verifies. */
  subtle: SigningSubtle;
}

/** The controls that work both on a phone and in the browser. */
export function createCommonControls({ session, ads, billing, mailClient, subtle }: Dependencies) {
  let mailOutcome: MailOutcome = 'success';
  let deliveredCount = 0;

  const createBillingOption = (outcome: BillingOutcome, label: string): Control => ({
    section: 'Store',
    label,
    isOn: () => billing.outcome === outcome,
    run() {
      billing.outcome = outcome;
    },
  });

  const createMailOption = (outcome: MailOutcome, label: string): Control => ({
    section: 'Mail server',
    label,
    isOn: () => mailOutcome === outcome,
    run() {
      mailOutcome = outcome;
      mailClient.setOutcome(outcome);
    },
  });

  return {
    loadSamples: {
      section: 'Documents',
      label: 'Load sample documents',
      run: () => loadSampleDocuments(session, subtle),
    },
    loadStress: {
      section: 'Documents',
      label: 'Load stress documents',
      run: () => loadStressDocuments(session),
    },
    restartApp: { section: 'App', label: 'Restart the app', run: () => session.restartApp() },
    failAd: createToggle('App', 'Fail the ad', (isOn) => ads.setFailing(isOn)),
    showPromotion: createToggle('App', 'Show the release ad', (isOn) =>
      ads.setShowingPromotion(isOn),
    ),
    billingSuccess: createBillingOption('success', 'Success'),
    billingCancelled: createBillingOption('cancelled', 'Cancelled'),
    billingPending: createBillingOption('pending', 'Pending'),
    billingSlow: createBillingOption('slow', 'Slow'),
    billingOffline: createBillingOption('offline', 'Offline'),
    activatePro: { section: 'Store', label: 'Activate PRO', run: () => billing.activate('annual') },
    expirePro: { section: 'Store', label: 'Expire PRO', run: () => billing.expire() },
    addMailAccount: {
      section: 'Mail server',
      label: 'Add the test account',
      async run() {
        const { entitlementService, mailAccountService } = session.getServices();
        billing.activate('annual');
        await entitlementService.refreshEntitlement();
        await mailAccountService.saveAccount(null, TEST_MAIL_ACCOUNT);
      },
    },
    deliverMail: {
      section: 'Mail server',
      label: 'Deliver an invoice',
      run() {
        deliveredCount += 1;
        mailClient.addMessage(buildInvoiceMessage(session, deliveredCount));
      },
    },
    mailSuccess: createMailOption('success', 'Success'),
    mailSlow: createMailOption('slow', 'Slow'),
    mailRefused: createMailOption('authentication-failed', 'Login refused'),
    mailUnreachable: createMailOption('unreachable', 'Unreachable'),
  } satisfies Controls;
}

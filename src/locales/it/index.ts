import { adsText } from './ads';
import { archiveText } from './archive';
import { backupText } from './backup';
import { bulkText } from './bulk';
import { calendarText } from './calendar';
import { calendarSyncText } from './calendar-sync';
import { codesText } from './codes';
import { commonText } from './common';
import { contactsText } from './contacts';
import { documentDetailText } from './document-detail';
import { documentsText } from './documents';
import { exportsText } from './exports';
import { importText } from './import';
import { invoiceText } from './invoice';
import { legalText } from './legal';
import { lockText } from './lock';
import { mailText } from './mail';
import { onboardingText } from './onboarding';
import { overviewText } from './overview';
import { paymentsText } from './payments';
import { privacyText } from './privacy';
import { proText } from './pro';
import { settingsText } from './settings';
import { signatureText } from './signature';
import { tagsText } from './tags';

export const italian = {
  ads: adsText,
  archive: archiveText,
  backup: backupText,
  bulk: bulkText,
  calendar: calendarText,
  calendarSync: calendarSyncText,
  codes: codesText,
  common: commonText,
  contacts: contactsText,
  documentDetail: documentDetailText,
  documents: documentsText,
  exports: exportsText,
  import: importText,
  invoice: invoiceText,
  legal: legalText,
  lock: lockText,
  mail: mailText,
  onboarding: onboardingText,
  overview: overviewText,
  payments: paymentsText,
  privacy: privacyText,
  pro: proText,
  settings: settingsText,
  signature: signatureText,
  tags: tagsText,
};

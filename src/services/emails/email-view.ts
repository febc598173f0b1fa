import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';
import type { EmailMessage } from '@/parsers/email/email.types';

import { getFormatLabel } from '../documents/format-label';

const MAX_RECIPIENT_COUNT = 10;

export interface EmailView {
  /** "Email", or the type of PEC. */
  typeLabel: string;
  subject: string;
  /** From, To and Date, without those that the message lacks. */
  headers: { label: string; value: string }[];
  /** Plain text. A message without any gets a sentence that says so. */
  bodyText: string;
}

function formatSender({ fromName, fromAddress }: EmailMessage): string {
  if (!fromName || fromName === fromAddress) return fromAddress;
  return fromAddress ? `${fromName} <${fromAddress}>` : fromName;
}

function formatRecipients({ toAddresses }: EmailMessage, t: TFunction): string {
  const addresses = toAddresses.slice(0, MAX_RECIPIENT_COUNT).join(', ');
  const count = toAddresses.length - MAX_RECIPIENT_COUNT;
  return count > 0 ? t('documentDetail.email.moreRecipients', { addresses, count }) : addresses;
}

/** Formats a message for screen and PDF. */
export function buildEmailView(
  message: EmailMessage,
  t: TFunction,
  { formatDateTime }: Formatters,
): EmailView {
  const { pecType, sentAt } = message;
  const headers = [
    { label: t('documentDetail.email.from'), value: formatSender(message) },
    { label: t('documentDetail.email.to'), value: formatRecipients(message, t) },
    { label: t('documentDetail.email.date'), value: sentAt ? formatDateTime(sentAt) : '' },
  ];
  return {
    typeLabel: getFormatLabel({ format: 'email', pecType }, t),
    subject: message.subject || t('documentDetail.email.noSubject'),
    headers: headers.filter(({ value }) => value !== ''),
    bodyText: message.bodyText.trim() || t('documentDetail.email.noText'),
  };
}

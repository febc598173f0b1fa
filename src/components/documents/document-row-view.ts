import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { StatusTone, Tone } from '@/components/ui/tones';
import type { IsoDate } from '@/lib/dates';
import type { DocumentSummary, SignatureStatus } from '@/services/documents/document.types';
import { isOverdue } from '@/services/payments/payment-rules';

const PAYMENT_TONES = { unpaid: 'neutral', partial: 'warning', paid: 'success' } as const;

export const SIGNATURE_BADGES: Record<SignatureStatus, { name: IconName; tone: Tone } | null> = {
  valid: { name: 'shield-checkmark', tone: 'success' },
  invalid: { name: 'alert-circle', tone: 'danger' },
  indeterminate: { name: 'shield-half', tone: 'warning' },
  'not-checked': { name: 'shield-outline', tone: 'secondary' },
  none: null,
};

export function getDocumentIcon({ kind, balance, direction }: DocumentSummary): IconName {
  if (kind === 'email') return 'mail-outline';
  if (kind === 'signed') return 'shield-checkmark-outline';
  if (kind === 'other') return 'document-outline';
  if (balance === 'credit') return 'return-up-back';
  if (balance === 'self-invoice') return 'repeat';
  return direction === 'issued' ? 'arrow-up' : 'arrow-down';
}

/** Names what the icon shows. */
export function getDocumentTypeLabel({ kind, balance, direction }: DocumentSummary, t: TFunction) {
  if (kind !== 'invoice') return t(`documents.row.types.${kind}`);
  if (balance === 'credit' || balance === 'self-invoice')
    return t(`documents.row.types.${balance}`);
  return t(`documents.row.types.${direction === 'issued' ? 'issued' : 'received'}`);
}

/** The title of a row that omits the counterparty. */
export function getNumberTitle(
  { balance, subtitle }: Pick<DocumentSummary, 'balance' | 'subtitle'>,
  t: TFunction,
) {
  return balance === 'credit' ? `${t('documents.row.types.credit')} ${subtitle}` : subtitle;
}

export function getDocumentStatus(
  document: DocumentSummary,
  today: IsoDate,
  t: TFunction,
): { label: string; tone: StatusTone } | null {
  const { paymentStatus, balance, pecType } = document;
  if (pecType) return { label: t('documents.row.pec'), tone: 'info' };
  if (balance === 'self-invoice') return { label: getDocumentTypeLabel(document, t), tone: 'info' };
  if (!paymentStatus) return null;
  if (isOverdue(document, today))
    return { label: t('common.paymentStatus.overdue'), tone: 'danger' };
  if (balance === 'credit' && paymentStatus === 'unpaid') {
    return { label: t('documents.row.openCredit'), tone: 'info' };
  }
  const labelGroup = balance === 'credit' ? 'payments.creditStatus' : 'common.paymentStatus';
  return { label: t(`${labelGroup}.${paymentStatus}`), tone: PAYMENT_TONES[paymentStatus] };
}

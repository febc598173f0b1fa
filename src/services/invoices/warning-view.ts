import type { TFunction } from 'i18next';

import type { IbanWarning } from '../payments/iban-rules';
import type { InvoiceDetail, InvoiceWarning } from './invoice.types';
import type { ViewContext } from './view-context';

const IBAN_SUFFIX_LENGTH = 4;

export interface WarningView {
  type: InvoiceWarning;
  title: string;
  message: string;
}

export function buildIbanWarningView(warning: IbanWarning, t: TFunction): WarningView {
  const { type, iban } = warning;
  const ending = iban.slice(-IBAN_SUFFIX_LENGTH);
  if (type === 'iban-invalid') {
    const message = t('payments.iban.invalidMessage', { ending });
    return { type, title: t('payments.iban.invalidTitle'), message };
  }
  const { iban: previousIban, invoiceCount: count } = warning.previous;
  const previousEnding = previousIban.slice(-IBAN_SUFFIX_LENGTH);
  // Equal suffixes would suggest that nothing has changed.
  const message =
    ending === previousEnding
      ? t('payments.iban.changedBankMessage', { previousIban })
      : t('payments.iban.changedMessage', { count, ending, previousEnding });
  return { type, title: t('payments.iban.changedTitle'), message };
}

/** Returns every warning except those about an IBAN, which belong beside the payment. */
export function listContentWarnings(
  { content, warnings }: InvoiceDetail,
  { t, formatters, currency }: ViewContext,
): WarningView[] {
  const { totalsMismatch } = content.amounts;
  const views: WarningView[] = [];
  if (warnings.includes('conflicting-copy')) {
    views.push({
      type: 'conflicting-copy',
      title: t('invoice.warnings.copyTitle'),
      message: t('invoice.warnings.copyMessage'),
    });
  }
  if (totalsMismatch) {
    views.push({
      type: 'totals-differ',
      title: t('invoice.warnings.totalsDiffer'),
      message: t(`invoice.warnings.${totalsMismatch.check}`, {
        computed: formatters.formatMoney(totalsMismatch.computedCents, currency),
        stated: formatters.formatMoney(totalsMismatch.statedCents, currency),
      }),
    });
  }
  if (warnings.includes('unreadable-characters')) {
    views.push({
      type: 'unreadable-characters',
      title: t('invoice.warnings.unreadableTitle'),
      message: t('invoice.warnings.unreadableMessage'),
    });
  }
  return views;
}

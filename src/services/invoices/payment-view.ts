import { removeDuplicates } from '@/lib/arrays';
import { joinTexts, listPresentTexts } from '@/lib/text';
import { getCodeLabel } from '@/locales/code-labels';
import type { PaymentTerm } from '@/parsers/fatturapa/fatturapa.types';

import type { ViewContext } from './view-context';

export interface BankAccountView {
  /** Without spaces, as it is copied. */
  iban: string | null;
  formattedIban: string | null;
  /** The bank with its BIC, then the beneficiary. */
  details: string[];
}

function listBankAccounts(payments: readonly PaymentTerm[], { t, formatters }: ViewContext) {
  const accounts = payments
    .map(({ iban, bankName, bic, beneficiary }): BankAccountView => ({
      iban,
      formattedIban: iban && formatters.formatIban(iban),
      details: listPresentTexts([
        joinTexts([bankName, bic && `BIC ${bic}`]),
        beneficiary && t('payments.beneficiaryName', { value: beneficiary }),
      ]),
    }))
    .filter(({ iban, details }) => iban !== null || details.length > 0);
  return [...new Map(accounts.map((account) => [JSON.stringify(account), account])).values()];
}

/** Describes the payment terms as the file states them, whatever the user has paid or moved. */
export function buildPaymentView(payments: readonly PaymentTerm[], context: ViewContext) {
  const { t, formatters, currency } = context;
  const terms = payments.map(({ method, conditions, dueDate, amountCents, ...term }) => ({
    method: method ? getCodeLabel(t, 'paymentMethod', method) : '',
    dueDate: dueDate ? formatters.formatDate(dueDate) : t('payments.noDueDate'),
    amount: formatters.formatMoney(amountCents, currency),
    note: joinTexts([
      // `TP01` and `TP02`, instalments and full payment, are evident from the rows.
      conditions === 'TP03' && getCodeLabel(t, 'paymentConditions', conditions),
      term.isDueDateEstimated && t('payments.estimatedDueDate'),
      term.paymentCode && t('payments.paymentCode', { value: term.paymentCode }),
    ]),
  }));
  return {
    methods: listPresentTexts(removeDuplicates(terms.map(({ method }) => method))),
    accounts: listBankAccounts(payments, context),
    terms,
  };
}

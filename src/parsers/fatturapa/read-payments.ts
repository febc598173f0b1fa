import { addCalendarDays, type IsoDate } from '@/lib/dates';

import { getChildren, getText, hasChildren, type XmlElement } from '../xml/xml-element';
import { parseXmlDate, readCode } from '../xml/xml-values';
import type { PaymentTerm } from './fatturapa.types';
import { readCents } from './read-decimals';

const MAX_YEARS_BEFORE_INVOICE = 15;
const MAX_YEARS_AFTER_INVOICE = 40;

/** Issuers fill an unused date with 0001-01-01, 1900-01-01, 1970-01-01, 2099-12-31 and the like. */
function readPlausibleDate(term: XmlElement, name: string, invoiceDate: IsoDate): IsoDate | null {
  const date = parseXmlDate(getText(term, name));
  if (date === null) return null;
  const yearCount = Number(date.slice(0, 4)) - Number(invoiceDate.slice(0, 4));
  return yearCount >= -MAX_YEARS_BEFORE_INVOICE && yearCount <= MAX_YEARS_AFTER_INVOICE
    ? date
    : null;
}

function readDueDate(
  term: XmlElement,
  invoiceDate: IsoDate,
): Pick<PaymentTerm, 'dueDate' | 'isDueDateEstimated'> {
  const statedDate = readPlausibleDate(term, 'DataScadenzaPagamento', invoiceDate);
  const dayCount = getText(term, 'GiorniTerminiPagamento') ?? '';
  if (statedDate !== null || !/^\d{1,3}$/.test(dayCount)) {
    return { dueDate: statedDate, isDueDateEstimated: false };
  }
  const referenceDate = readPlausibleDate(term, 'DataRiferimentoTerminiPagamento', invoiceDate);
  return {
    dueDate: addCalendarDays(referenceDate ?? invoiceDate, Number(dayCount)),
    isDueDateEstimated: referenceDate === null,
  };
}

export function readPayments(body: XmlElement, invoiceDate: IsoDate): PaymentTerm[] {
  return getChildren(body, 'DatiPagamento').flatMap((section) => {
    const conditions = readCode(section, 'CondizioniPagamento');
    return getChildren(section, 'DettaglioPagamento')
      .filter(hasChildren)
      .map((term) => ({
        method: readCode(term, 'ModalitaPagamento'),
        conditions,
        ...readDueDate(term, invoiceDate),
        amountCents: readCents(term, 'ImportoPagamento') ?? 0,
        iban: readCode(term, 'IBAN'),
        bic: readCode(term, 'BIC'),
        bankName: getText(term, 'IstitutoFinanziario'),
        beneficiary: getText(term, 'Beneficiario'),
        paymentCode: getText(term, 'CodicePagamento'),
      }));
  });
}

import type { IsoDate } from '@/lib/dates';
import { DEFAULT_CURRENCY } from '@/lib/money';

import { ParseError } from '../parse-error';
import {
  getChild,
  getChildren,
  getText,
  getTexts,
  hasChildren,
  type XmlElement,
} from '../xml/xml-element';
import { parseXmlDate, readCode } from '../xml/xml-values';
import { readAttachment } from './embedded-attachments';
import type { ParsedInvoice, PensionFund, Withholding } from './fatturapa.types';
import type { StatedInvoice } from './invoice-figures';
import { readAdjustments } from './price-adjustments';
import { readCents, readDisplayDecimal } from './read-decimals';
import { readOrdinaryGoods, readSimplifiedGoods } from './read-lines';
import { readPayments } from './read-payments';
import { readReferences } from './read-references';

const DEFAULT_DOCUMENT_TYPE = 'TD01';
/** Earlier years are placeholders, such as 0001-01-01 and 1970-01-01. */
const MIN_INVOICE_DATE = '1980-01-01';
const MAX_INVOICE_DATE = '2098-12-31';

function readRequiredText(document: XmlElement | null, name: string): string {
  const text = getText(document, name);
  if (text === null)
    throw new ParseError('invoice-incomplete', `DatiGeneraliDocumento has no ${name}`);
  return text;
}

function readInvoiceDate(document: XmlElement | null): IsoDate {
  const date = parseXmlDate(readRequiredText(document, 'Data'));
  if (date === null || date < MIN_INVOICE_DATE || date > MAX_INVOICE_DATE) {
    throw new ParseError(
      'invoice-unreadable-date',
      `Data is not a date from ${MIN_INVOICE_DATE} to ${MAX_INVOICE_DATE}`,
    );
  }
  return date;
}

function readCurrency(document: XmlElement | null): string {
  const code = readCode(document, 'Divisa');
  return code === null || code === 'EURO' || code === '€' ? DEFAULT_CURRENCY : code;
}

function readWithholding(element: XmlElement): Withholding {
  return {
    type: readCode(element, 'TipoRitenuta'),
    rate: readDisplayDecimal(element, 'AliquotaRitenuta'),
    amountCents: readCents(element, 'ImportoRitenuta') ?? 0,
  };
}

function readPensionFund(element: XmlElement): PensionFund {
  return {
    type: readCode(element, 'TipoCassa'),
    rate: readDisplayDecimal(element, 'AlCassa'),
    amountCents: readCents(element, 'ImportoContributoCassa') ?? 0,
  };
}

function readStampDuty(document: XmlElement | null): ParsedInvoice['stampDuty'] {
  // A simplified invoice has the flag without the `DatiBollo` wrapper.
  const duty = getChild(document, 'DatiBollo') ?? document;
  const amountCents = readCents(duty, 'ImportoBollo');
  return amountCents || readCode(duty, 'BolloVirtuale') === 'SI' ? { amountCents } : null;
}

/** Reads one `FatturaElettronicaBody`. */
export function readBody(
  body: XmlElement,
  isSimplified: boolean,
): Omit<StatedInvoice, 'supplier' | 'customer'> {
  const generalData = getChild(body, 'DatiGenerali');
  const document = getChild(generalData, 'DatiGeneraliDocumento');
  const date = readInvoiceDate(document);
  const getSections = (name: string) => getChildren(document, name).filter(hasChildren);
  return {
    documentType: readCode(document, 'TipoDocumento') ?? DEFAULT_DOCUMENT_TYPE,
    number: readRequiredText(document, 'Numero'),
    date,
    currency: readCurrency(document),
    notes: getTexts(document, 'Causale'),
    ...(isSimplified ? readSimplifiedGoods(body) : readOrdinaryGoods(body)),
    adjustments: readAdjustments(document),
    withholdings: getSections('DatiRitenuta').map(readWithholding),
    pensionFunds: getSections('DatiCassaPrevidenziale').map(readPensionFund),
    stampDuty: readStampDuty(document),
    roundingCents: readCents(document, 'Arrotondamento'),
    statedTotalCents: readCents(document, 'ImportoTotaleDocumento'),
    payments: readPayments(body, date),
    references: readReferences(generalData),
    attachments: getChildren(body, 'Allegati').map((attachment) => {
      const { fileName, description, size } = readAttachment(attachment);
      return { fileName, description, size };
    }),
  };
}

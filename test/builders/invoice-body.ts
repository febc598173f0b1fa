import Big from 'big.js';
import forge from 'node-forge';

import { addCalendarDays, type IsoDate } from '@/lib/dates';
import type { DocumentReference } from '@/parsers/fatturapa/fatturapa.types';

import { buildFields, buildSection } from './invoice-markup';
import type { Amount, AttachmentOptions, BodyOptions, PaymentOptions } from './invoice-options';
import { computePercentage, computeTotals, sumAmounts, type InvoiceTotals } from './invoice-totals';

export const DEFAULT_IBAN = 'IT90X9999911101000000123456';
const DEFAULT_DATE = '2026-03-31';
const BASE64_LINE_LENGTH = 76;
const REFERENCE_NAMES = {
  order: 'DatiOrdineAcquisto',
  contract: 'DatiContratto',
  agreement: 'DatiConvenzione',
  receipt: 'DatiRicezione',
  invoice: 'DatiFattureCollegate',
};

const buildRecord = (name: string, fields: Parameters<typeof buildFields>[0]) =>
  buildSection(name, buildFields(fields));

/** Writes at least two decimals, as the schema requires. */
function formatAmount(amount: Amount | Big | null | undefined): string | null {
  if (amount === null || amount === undefined) return null;
  const value = new Big(amount);
  return value.round(2).eq(value) ? value.toFixed(2) : value.toFixed();
}

function buildDiscount({ percentage, amount }: NonNullable<BodyOptions['discount']>): string {
  const fields = { Percentuale: formatAmount(percentage), Importo: formatAmount(amount) };
  return buildRecord('ScontoMaggiorazione', { Tipo: 'SC', ...fields });
}

function buildIdentity(options: BodyOptions, defaultType: string): string {
  return buildFields({
    TipoDocumento: options.documentType ?? defaultType,
    Divisa: options.currency ?? 'EUR',
    Data: options.date ?? DEFAULT_DATE,
    Numero: options.number ?? '1',
  });
}

function buildDocumentData(options: BodyOptions, totals: InvoiceTotals): string {
  const { withholding, stampDuty, pensionFund, discount, statedTotal = totals.total } = options;
  return buildSection(
    'DatiGeneraliDocumento',
    buildIdentity(options, 'TD01'),
    withholding &&
      buildRecord('DatiRitenuta', {
        TipoRitenuta: withholding.type ?? 'RT01',
        ImportoRitenuta: formatAmount(totals.withholding),
        AliquotaRitenuta: formatAmount(withholding.rate),
        CausalePagamento: 'A',
      }),
    stampDuty !== undefined &&
      buildRecord('DatiBollo', { BolloVirtuale: 'SI', ImportoBollo: formatAmount(stampDuty) }),
    pensionFund &&
      buildRecord('DatiCassaPrevidenziale', {
        TipoCassa: pensionFund.type ?? 'TC22',
        AlCassa: formatAmount(pensionFund.rate),
        ImportoContributoCassa: formatAmount(totals.pensionFund),
        AliquotaIVA: totals.lines[0]?.vatRate,
      }),
    discount && buildDiscount(discount),
    buildFields({
      ImportoTotaleDocumento: formatAmount(statedTotal),
      Arrotondamento: formatAmount(options.rounding),
    }),
    ...(options.notes ?? []).map((note) => buildFields({ Causale: note })),
  );
}

function buildReference(reference: Partial<DocumentReference>): string {
  const { type = 'order', number = '1', date, cig, cup } = reference;
  if (type === 'delivery-note') return buildRecord('DatiDDT', { NumeroDDT: number, DataDDT: date });
  const fields = { IdDocumento: number, Data: date, CodiceCUP: cup, CodiceCIG: cig };
  return buildRecord(REFERENCE_NAMES[type], fields);
}

function buildGoods(options: BodyOptions, totals: InvoiceTotals): string {
  const lines = totals.lines.map((line, index) =>
    buildSection(
      'DettaglioLinee',
      buildFields({
        NumeroLinea: index + 1,
        Descrizione: line.description,
        Quantita: formatAmount(line.quantity),
        UnitaMisura: line.unit,
        PrezzoUnitario: formatAmount(line.unitPrice),
      }),
      line.discount !== undefined && buildDiscount({ percentage: line.discount }),
      buildFields({
        PrezzoTotale: formatAmount(line.total),
        AliquotaIVA: line.vatRate,
        Natura: line.vatNature,
      }),
    ),
  );
  const summary = totals.summary.map((row) =>
    buildRecord('DatiRiepilogo', {
      AliquotaIVA: row.vatRate,
      Natura: row.vatNature,
      ImponibileImporto: formatAmount(row.taxable),
      Imposta: formatAmount(row.vat),
      EsigibilitaIVA: options.splitPayment ? 'S' : 'I',
    }),
  );
  return buildSection('DatiBeniServizi', lines.join('\n'), ...summary);
}

function buildPayments(payments: PaymentOptions[], invoiceDate: IsoDate, payable: Big): string {
  if (payments.length === 0) return '';
  const openIndexes = payments.flatMap(({ amount }, index) =>
    amount === undefined ? [index] : [],
  );
  const remainder = payable.minus(sumAmounts(payments.map((payment) => payment.amount ?? 0)));
  const share = remainder.div(openIndexes.length || 1).round(2);
  const lastShare = remainder.minus(share.times(openIndexes.length - 1));
  const terms = payments.map((payment, index) => {
    const { dueDate = addCalendarDays(invoiceDate, 30), iban = DEFAULT_IBAN } = payment;
    return buildRecord('DettaglioPagamento', {
      Beneficiario: payment.beneficiary,
      ModalitaPagamento: payment.method ?? 'MP05',
      DataRiferimentoTerminiPagamento: payment.referenceDate,
      GiorniTerminiPagamento: payment.dayCount,
      DataScadenzaPagamento: dueDate,
      ImportoPagamento: formatAmount(
        payment.amount ?? (index === openIndexes.at(-1) ? lastShare : share),
      ),
      IstitutoFinanziario: payment.bankName,
      IBAN: iban,
      BIC: payment.bic,
      CodicePagamento: payment.paymentCode,
    });
  });
  const conditions = payments.length > 1 ? 'TP01' : 'TP02';
  return buildSection('DatiPagamento', buildFields({ CondizioniPagamento: conditions }), ...terms);
}

function buildAttachment(attachment: AttachmentOptions): string {
  return buildRecord('Allegati', {
    NomeAttachment: attachment.fileName,
    AlgoritmoCompressione: attachment.compression,
    FormatoAttachment: attachment.format,
    DescrizioneAttachment: attachment.description,
    Attachment: forge.util.binary.base64.encode(attachment.bytes, BASE64_LINE_LENGTH),
  });
}

export function buildOrdinaryBody(options: BodyOptions): string {
  const totals = computeTotals(options);
  const references = (options.references ?? []).map(buildReference);
  return buildSection(
    'FatturaElettronicaBody',
    buildSection('DatiGenerali', buildDocumentData(options, totals), ...references),
    buildGoods(options, totals),
    buildPayments(options.payments ?? [{}], options.date ?? DEFAULT_DATE, totals.payable),
    ...(options.attachments ?? []).map(buildAttachment),
  );
}

export function buildSimplifiedBody(options: BodyOptions): string {
  const stampDuty = options.stampDuty !== undefined && buildFields({ BolloVirtuale: 'SI' });
  const items = computeTotals(options).lines.map((line) =>
    buildSection(
      'DatiBeniServizi',
      buildFields({
        Descrizione: line.description,
        Importo: formatAmount(line.total.plus(computePercentage(line.total, line.vatRate))),
      }),
      buildRecord('DatiIVA', { Aliquota: line.vatRate }),
      buildFields({ Natura: line.vatNature }),
    ),
  );
  return buildSection(
    'FatturaElettronicaBody',
    buildSection(
      'DatiGenerali',
      buildSection('DatiGeneraliDocumento', buildIdentity(options, 'TD07'), stampDuty),
    ),
    ...items,
    ...(options.attachments ?? []).map(buildAttachment),
  );
}

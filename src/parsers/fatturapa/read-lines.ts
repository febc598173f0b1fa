import Big from 'big.js';

import { toCents, toDecimalString } from '@/lib/money';

import { ParseError } from '../parse-error';
import { getChild, getChildren, getText, hasChildren, type XmlElement } from '../xml/xml-element';
import { readCode } from '../xml/xml-values';
import type { Decimal, InvoiceLine, VatSummaryRow } from './fatturapa.types';
import { applyAdjustments, readAdjustments } from './price-adjustments';
import { readCents, readDecimal, readDisplayDecimal } from './read-decimals';

export interface GoodsAndServices {
  lines: InvoiceLine[];
  vatSummary: VatSummaryRow[];
  /** The sum of the VAT summary's `Arrotondamento`. */
  summaryRoundingCents: number;
}

function computeLineTotal(line: XmlElement): Decimal {
  const unitPrice = new Big(readDecimal(line, 'PrezzoUnitario') ?? 0);
  const quantity = readDecimal(line, 'Quantita') ?? 1;
  return applyAdjustments(unitPrice, readAdjustments(line)).times(quantity).toFixed(2);
}

function readLine(line: XmlElement, index: number, hasVatSummary: boolean): InvoiceLine {
  // Without a summary the rate gives the invoice's VAT.
  const readRate = hasVatSummary ? readDisplayDecimal : readDecimal;
  const lineNumber = Number(getText(line, 'NumeroLinea'));
  return {
    lineNumber: Number.isSafeInteger(lineNumber) && lineNumber > 0 ? lineNumber : index + 1,
    description: getText(line, 'Descrizione') ?? '',
    quantity: readDisplayDecimal(line, 'Quantita'),
    unit: getText(line, 'UnitaMisura'),
    unitPrice: readDisplayDecimal(line, 'PrezzoUnitario'),
    adjustments: readAdjustments(line),
    vatRate: readRate(line, 'AliquotaIVA'),
    vatNature: readCode(line, 'Natura'),
    total: readDecimal(line, 'PrezzoTotale') ?? computeLineTotal(line),
  };
}

function computeVatCents(taxableCents: number, vatRate: Decimal | null): number {
  return toCents(new Big(taxableCents).times(vatRate ?? 0).div(10_000));
}

function readSummaryRow(row: XmlElement): VatSummaryRow {
  const taxableCents = readCents(row, 'ImponibileImporto');
  if (taxableCents === null) {
    throw new ParseError('invoice-unreadable-amount', 'DatiRiepilogo has no ImponibileImporto');
  }
  return {
    vatRate: readDisplayDecimal(row, 'AliquotaIVA'),
    vatNature: readCode(row, 'Natura'),
    chargeability: readCode(row, 'EsigibilitaIVA'),
    legalReference: getText(row, 'RiferimentoNormativo'),
    taxableCents,
    vatCents:
      readCents(row, 'Imposta') ?? computeVatCents(taxableCents, readDecimal(row, 'AliquotaIVA')),
  };
}

export function readOrdinaryGoods(body: XmlElement): GoodsAndServices {
  const sections = getChildren(body, 'DatiBeniServizi');
  const getRows = (name: string) => sections.flatMap((section) => getChildren(section, name));
  const summaryRows = getRows('DatiRiepilogo').filter(hasChildren);
  const rounding = summaryRows.reduce(
    (sum, row) => sum.plus(readDisplayDecimal(row, 'Arrotondamento') ?? 0),
    new Big(0),
  );
  return {
    lines: getRows('DettaglioLinee').map((line, index) =>
      readLine(line, index, summaryRows.length > 0),
    ),
    vatSummary: summaryRows.map(readSummaryRow),
    summaryRoundingCents: toCents(rounding),
  };
}

/** `Importo` includes VAT, which `DatiIVA` states as an amount, a rate or both. */
function readSimplifiedRow(item: XmlElement): VatSummaryRow {
  const grossCents = readCents(item, 'Importo');
  if (grossCents === null) {
    throw new ParseError('invoice-unreadable-amount', 'DatiBeniServizi has no Importo');
  }
  const vat = getChild(item, 'DatiIVA');
  const vatRate = readDecimal(vat, 'Aliquota');
  const rate = new Big(vatRate ?? 0).abs();
  const vatCents =
    readCents(vat, 'Imposta') ?? toCents(rate.times(grossCents).div(rate.plus(100)).div(100));
  return {
    vatRate,
    vatNature: readCode(item, 'Natura'),
    chargeability: null,
    legalReference: getText(item, 'RiferimentoNormativo'),
    taxableCents: grossCents - vatCents,
    vatCents,
  };
}

function mergeSummaryRows(rows: readonly VatSummaryRow[]): VatSummaryRow[] {
  const mergedRows = new Map<string, VatSummaryRow>();
  for (const row of rows) {
    const key = `${row.vatRate}|${row.vatNature}|${row.legalReference}`;
    const previous = mergedRows.get(key);
    mergedRows.set(key, {
      ...row,
      taxableCents: row.taxableCents + (previous?.taxableCents ?? 0),
      vatCents: row.vatCents + (previous?.vatCents ?? 0),
    });
  }
  return [...mergedRows.values()];
}

/** Gives a simplified invoice the ordinary shape: lines net of VAT, and a summary by rate. */
export function readSimplifiedGoods(body: XmlElement): GoodsAndServices {
  const items = getChildren(body, 'DatiBeniServizi').map((item) => ({
    description: getText(item, 'Descrizione') ?? '',
    row: readSimplifiedRow(item),
  }));
  return {
    lines: items.map(({ description, row }, index) => ({
      lineNumber: index + 1,
      description,
      quantity: null,
      unit: null,
      unitPrice: null,
      adjustments: [],
      vatRate: row.vatRate,
      vatNature: row.vatNature,
      total: toDecimalString(row.taxableCents),
    })),
    vatSummary: mergeSummaryRows(items.map(({ row }) => row)),
    summaryRoundingCents: 0,
  };
}

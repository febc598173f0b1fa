import Big from 'big.js';

import { getChildren, type XmlElement } from '../xml/xml-element';
import { readCode } from '../xml/xml-values';
import type { PriceAdjustment } from './fatturapa.types';
import { readDisplayDecimal } from './read-decimals';

const PRICE_DECIMAL_PLACES = 8;

export function readAdjustments(parent: XmlElement | null): PriceAdjustment[] {
  return getChildren(parent, 'ScontoMaggiorazione')
    .map((element): PriceAdjustment => ({
      type: readCode(element, 'Tipo') === 'MG' ? 'surcharge' : 'discount',
      percentage: readDisplayDecimal(element, 'Percentuale'),
      amount: readDisplayDecimal(element, 'Importo'),
    }))
    .filter(({ percentage, amount }) => percentage !== null || amount !== null);
}

/** Applies `adjustments` in sequence. The type gives the sign, and an amount overrides a percentage. */
export function applyAdjustments(price: Big, adjustments: readonly PriceAdjustment[]): Big {
  return adjustments.reduce((current, { type, percentage, amount }) => {
    const change =
      amount === null
        ? current
            .times(new Big(percentage ?? 0).abs())
            .div(100)
            .round(PRICE_DECIMAL_PLACES)
        : new Big(amount).abs();
    return type === 'discount' ? current.minus(change) : current.plus(change);
  }, price);
}

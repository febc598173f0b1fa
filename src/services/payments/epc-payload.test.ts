import { INVALID_IBAN } from '../../../test/support/invoice-detail';
import { buildEpcPayload } from './epc-payload';
import type { TransferDetails } from './transfer';

const TRANSFER: TransferDetails = {
  beneficiary: 'Caffè Aurora S.r.l.',
  iban: 'IT60X0542811101000000123456',
  bic: 'BGARIT22',
  amountCents: 91_505,
  currency: 'EUR',
  reference: 'Fattura 418 del 15/12/2026',
};

const buildLines = (changes: Partial<TransferDetails>) =>
  buildEpcPayload({ ...TRANSFER, ...changes })?.split('\n');

describe('buildEpcPayload', () => {
  it('writes the lines of EPC069-12 in order', () => {
    expect(buildEpcPayload(TRANSFER)).toBe(
      'BCD\n002\n1\nSCT\nBGARIT22\nCaffè Aurora S.r.l.\nIT60X0542811101000000123456\nEUR915.05\n\n\nFattura 418 del 15/12/2026',
    );
  });

  it('keeps a line break in the name from replacing the IBAN', () => {
    expect(buildLines({ beneficiary: 'Aurora\r\nDE89370400440532013000' })?.[6]).toBe(
      TRANSFER.iban,
    );
  });

  it('omits a malformed BIC', () => {
    expect(buildLines({ bic: 'N/A' })?.[4]).toBe('');
  });

  it('cuts the name to 70 characters', () => {
    expect(buildLines({ beneficiary: 'A'.repeat(80) })?.[5]).toHaveLength(70);
  });

  it('cuts the reference between characters to stay within 331 bytes', () => {
    const payload = buildEpcPayload({ ...TRANSFER, reference: '€'.repeat(140) }) ?? '';

    expect(new TextEncoder().encode(payload).length).toBeLessThanOrEqual(331);
    expect(payload).toMatch(/EUR915\.05\n\n\n€+$/);
  });

  it.each<Partial<TransferDetails>>([
    { currency: 'USD' },
    { iban: null },
    { iban: INVALID_IBAN },
    { iban: 'BR1800360305000010009795493C1' },
    { amountCents: 0 },
    { amountCents: 100_000_000_000 },
    { beneficiary: ' ' },
  ])('returns null for %j', (changes) => {
    expect(buildLines(changes)).toBeUndefined();
  });
});

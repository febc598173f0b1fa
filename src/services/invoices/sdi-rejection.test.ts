import type { SdiMessageType } from '@/parsers/sdi/sdi.types';

import type { SdiHistoryEntry } from '../sdi/sdi.repository';
import { findActiveRejection } from './sdi-rejection';

const buildEntry = (type: SdiMessageType, day: number, sdiId: string): SdiHistoryEntry => ({
  documentId: day,
  type,
  sdiId,
  date: `2026-04-0${day}`,
  invoiceFileName: null,
  invoiceFileHash: null,
  reasons: [],
});

describe('findActiveRejection', () => {
  it('returns a rejection that follows a delivery', () => {
    const rejection = buildEntry('rejected', 2, 'B');

    expect(findActiveRejection([buildEntry('delivered', 1, 'A'), rejection])).toBe(rejection);
  });

  it('drops a rejection once a later transmission is delivered', () => {
    const history = [buildEntry('rejected', 1, 'A'), buildEntry('delivered', 2, 'B')];

    expect(findActiveRejection(history)).toBeUndefined();
  });

  it('drops a rejection when the delivery of the same day was imported first', () => {
    const history = [buildEntry('delivered', 1, 'B'), buildEntry('rejected', 1, 'A')];

    expect(findActiveRejection(history)).toBeUndefined();
  });

  it('keeps a refusal despite the delivery of the refused transmission', () => {
    const refusal = buildEntry('refused-by-recipient', 1, 'A');

    expect(findActiveRejection([refusal, buildEntry('delivered', 1, 'A')])).toBe(refusal);
  });
});

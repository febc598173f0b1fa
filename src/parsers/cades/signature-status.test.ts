import type { SignerStatus } from './cades.types';
import { getWorstStatus } from './signature-status';

describe('getWorstStatus', () => {
  it.each<[SignerStatus[], SignerStatus]>([
    [['valid', 'valid'], 'valid'],
    [['valid', 'not-checked'], 'not-checked'],
    [['not-checked', 'indeterminate'], 'indeterminate'],
    [['indeterminate', 'invalid', 'valid'], 'invalid'],
    [[], 'invalid'],
  ])('ranks %j as %s', (statuses, expected) => {
    expect(getWorstStatus(statuses)).toBe(expected);
  });
});

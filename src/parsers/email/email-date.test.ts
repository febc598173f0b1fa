import { parseEmailDate } from './email-date';

describe('parseEmailDate', () => {
  it.each([
    ['Tue, 31 Mar 2026 10:00:05 +0200 (CEST)', '2026-03-31T08:00:05.000Z'],
    ['1 JAN 2026 0:30 +0100', '2025-12-31T23:30:00.000Z'],
    ['Tue, 31 Mar 2026 10:00:00 -0330', '2026-03-31T13:30:00.000Z'],
    ['Tue, 31 Mar 2026 10:00:00 GMT', '2026-03-31T10:00:00.000Z'],
  ])('parses %s', (value, expected) => {
    expect(parseEmailDate(value)).toBe(expected);
  });

  it.each(['', 'ieri', '3 Gen 2026 10:00:00 +0100', '3 Jan 2026 25:00:00 +0100'])(
    'returns null for "%s"',
    (value) => {
      expect(parseEmailDate(value)).toBeNull();
    },
  );
});

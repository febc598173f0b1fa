import fc from 'fast-check';

import { formatCsvLine } from './csv';

describe('formatCsvLine', () => {
  it('uses semicolons, decimal commas and day-first dates', () => {
    const line = formatCsvLine(['Caffè "Roma"', { cents: -183050 }, { date: '2026-12-05' }, null]);

    expect(line).toBe('"Caffè ""Roma""";-1830,50;05/12/2026;\r\n');
  });

  it.each(['=1+1', '+39 045', '-2+3', '@SUM(A1)', '＝1+1', '00470550013', '1/2', '12E3'])(
    'marks %s as text',
    (text) => {
      expect(formatCsvLine([text])).toBe(`"'${text}"\r\n`);
    },
  );

  it('starts no cell with a formula, whichever separator the reader uses', () => {
    const unit = fc.constantFrom(...'=+-@,;" a1\t\r\n\0\u00A0\u2028');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const cells = formatCsvLine([text]).split(/[,;\t\r\n\0]/);
        expect(cells.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

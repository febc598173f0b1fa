// The dialect that Excel expects with Italian regional settings, whatever the app's language.

import { toItalianDate, type IsoDate } from '@/lib/dates';
import { toDecimalString } from '@/lib/money';

/** Without it Excel reads the file as Windows-1252. */
export const BYTE_ORDER_MARK = '\uFEFF';

export type CsvCell = string | { cents: number } | { date: IsoDate } | null;

const WHITESPACE_AND_CONTROLS = /[^!-~\u00A1-\uFFFF]+|\s+/g;
// A spreadsheet with other regional settings starts a new cell at a comma, even inside our quotes.
const FORMULA_START = /(^|[,;])(?=[\s"]*[=+\-@＝＋－＠])/g;
const NUMBER_OR_DATE = /^\d[\d\s.,:/%e+-]*$/i;

/** An apostrophe keeps a spreadsheet from running the text or converting it to a number. */
function formatText(text: string): string {
  const line = text.replace(WHITESPACE_AND_CONTROLS, ' ').trim().replace(FORMULA_START, "$1'");
  return `"${NUMBER_OR_DATE.test(line) ? "'" : ''}${line.replaceAll('"', '""')}"`;
}

function formatCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return formatText(cell);
  if ('cents' in cell) return toDecimalString(cell.cents).replace('.', ',');
  return toItalianDate(cell.date);
}

export function formatCsvLine(cells: readonly CsvCell[]): string {
  return `${cells.map(formatCell).join(';')}\r\n`;
}

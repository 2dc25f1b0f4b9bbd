import { unparse } from 'papaparse';
import type { Cell } from './tables';

// Without it Excel reads UTF-8 as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';
// papaparse's own pattern misses cells of several lines.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;
// A spreadsheet may split at any of these, whichever one the file uses.
const HOLDS_A_SEPARATOR = /[,;\t]/;
const DECIMAL = /^\d+,\d+$/;

// LibreOffice drops a NUL, and then runs what follows it.
const withoutNuls = (text: string) => text.replaceAll('\0', '');

/** Where decimals take a comma, Excel expects them so, with semicolons between the columns. */
export function spreadsheetText(table: Cell[][], decimalMark: string): string {
  const usesComma = decimalMark === ',';
  const rows = table.map((row) =>
    row.map((cell) =>
      typeof cell === 'string' ? withoutNuls(cell) : usesComma ? cell.digits.replace('.', ',') : cell.digits,
    ),
  );
  return (
    BYTE_ORDER_MARK +
    unparse(rows, {
      delimiter: usesComma ? ';' : ',',
      escapeFormulae: STARTS_A_FORMULA,
      quotes: (text: string) => HOLDS_A_SEPARATOR.test(text) && !DECIMAL.test(text),
    })
  );
}

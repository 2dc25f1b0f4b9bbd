import { MAX_FILE_LINE_LENGTH, MAX_FILE_ROWS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';

const grouped = (count: number) => String(count).replace(/(?=\d{3}$)/, ',');

export const tooManyRows = () =>
  new Refusal(`This has more than the limit of ${grouped(MAX_FILE_ROWS)} rows. Import one season at a time.`);

/** Stops counting at the limit. */
function hasTooManyLines(text: string): boolean {
  for (let from = 0, count = 1; from < text.length; count++) {
    if (count > MAX_FILE_ROWS) return true;
    const next = text.indexOf('\n', from) + 1 || text.length + 1;
    if (next - from - 1 > MAX_FILE_LINE_LENGTH)
      throw new Refusal(
        `Line ${count} is longer than the limit of ${grouped(MAX_FILE_LINE_LENGTH)} characters.`,
      );
    from = next;
  }
  return false;
}

// On Hermes replaceAll takes twice as long, and copies a text in which it finds nothing.
const withLineFeedsFor = (ending: string, text: string) =>
  text.includes(ending) ? text.split(ending).join('\n') : text;

/** The text of a table, with plain line ends, unless it is past a limit. */
export function withinLimits(fileText: string): string {
  const text = withLineFeedsFor('\r', withLineFeedsFor('\r\n', fileText));
  if (!hasTooManyLines(text)) return text;
  // Spreadsheets can save a whole sheet of empty rows.
  const filled = text.replace(/\n[\n,;\t| ]*\n/g, '\n');
  if (hasTooManyLines(filled)) throw tooManyRows();
  return filled;
}

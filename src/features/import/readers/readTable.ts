import { parse } from 'papaparse';
import { Refusal } from '@/domain/refusal';
import type { Table, TableLine } from '../types';
import { columnsByContent, columnsByHeader, filledCount } from './guessColumns';

// The first leaves the choice to papaparse, which title rows mislead.
const DELIMITERS = ['', ',', ';', '\t', '|'];
const TOP_LINES = 30;
const DECLARED_DELIMITER = /^\s*"?sep=(.).*\n/i;
const NO_SCHEDULE =
  'Not a calendar file, and no dates were found in it as CSV. A game needs a date with a year.';

function parsed(text: string, delimiter: string, preview = 0) {
  const { data, errors, meta } = parse<string[]>(text, {
    delimiter,
    preview,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  return {
    lines: data.map((cells): TableLine => ({ cells: cells.map((cell) => cell.trim()) })),
    brokenQuotes: errors.some(({ type }) => type === 'Quotes'),
    delimiter: meta.delimiter,
  };
}

/** The line that names the most columns. One name could be chance, so it takes two. */
function findHeader(lines: TableLine[]): { index: number; named: number } {
  const counts = lines.slice(0, TOP_LINES).map(({ cells }) => Object.keys(columnsByHeader(cells)).length);
  const named = Math.max(0, ...counts);
  return named >= 2 ? { index: counts.indexOf(named), named } : { index: -1, named: 0 };
}

function bestDelimiter(text: string): string {
  return DELIMITERS.map((candidate) => {
    const { lines, delimiter } = parsed(text, candidate, TOP_LINES * 2);
    return { delimiter, named: findHeader(lines).named };
  }).reduce((best, next) => (next.named > best.named ? next : best)).delimiter;
}

function linesOf(fileText: string): TableLine[] {
  const withDeclaration = fileText.replace(/\r\n?/g, '\n');
  // papaparse takes a quote for plain text when a space comes before it.
  const text = withDeclaration.replace(DECLARED_DELIMITER, '').replace(/([,;\t|]) +"(?!")/g, '$1"');
  const delimiter = DECLARED_DELIMITER.exec(withDeclaration)?.[1] ?? bestDelimiter(text);
  const whole = parsed(text, delimiter);
  if (!whole.brokenQuotes) return whole.lines;

  // One stray quote swallows the lines after it, so each line is read alone.
  return text.split('\n').flatMap((line) => {
    const { lines, brokenQuotes } = parsed(line, delimiter);
    return lines.map(({ cells }) => ({ cells, brokenQuotes }));
  });
}

/** With no known header, the header is the line above the first date, if that is more than a title. */
function findBody(lines: TableLine[]): { headers: string[]; body: TableLine[] } {
  const { index } = findHeader(lines);
  if (index >= 0) return { headers: lines[index]?.cells ?? [], body: lines.slice(index + 1) };

  const first = lines
    .slice(0, TOP_LINES)
    .findIndex((line) => filledCount(line) > 1 && columnsByContent(line).date !== undefined);
  if (first < 0) throw new Refusal(NO_SCHEDULE);
  const above = lines[first - 1];
  return { headers: above && filledCount(above) > 1 ? above.cells : [], body: lines.slice(first) };
}

export function readTable(text: string): Table {
  const { headers, body } = findBody(linesOf(text));
  const repeatsHeader = ({ cells }: TableLine) =>
    headers.length > 0 &&
    headers.every((header, index) => header.toLowerCase() === (cells[index] ?? '').toLowerCase());
  const lines = body.filter((line) => !repeatsHeader(line));

  const named = columnsByHeader(headers);
  const sample = lines.find((line) => filledCount(line) > 1);
  const found = sample ? columnsByContent(sample, headers) : {};
  // "Day" may be the weekday, so only a header that says "date" outranks the cells.
  const saysDate = /date/i.test(headers[named.date ?? -1] ?? '');
  const date = saysDate ? named.date : (found.date ?? named.date);
  return { headers, lines, guessedColumns: { ...found, ...named, date } };
}

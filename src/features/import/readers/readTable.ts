import { parse } from 'papaparse';
import { Refusal } from '@/domain/refusal';
import type { Table, TableLine } from '../types';
import { withinLimits } from './fileLimits';
import { columnsByContent, columnsByHeader, filledCount, holdsDate, trimmedCells } from './guessColumns';

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the header may be. */
export const TOP_LINES = 30;
const TOP_CHARACTERS = 40_000;
const MOST_LINES_PER_DATE = 8;
const DECLARED_DELIMITER = /^\s*"?sep=(.).*\n/i;
const NO_SCHEDULE = 'Not a calendar file, and no dates were found in it as CSV.';

const hasText = (cell: string) => cell.trim() !== '';

function parsed(text: string, delimiter: string, preview = 0) {
  const { data, errors } = parse<string[]>(text, { delimiter, preview, newline: '\n' });
  const lines: TableLine[] = [];
  for (const cells of data) if (cells.some(hasText)) lines.push({ cells });
  return { lines, strayQuotes: errors.filter(({ type }) => type === 'Quotes').length };
}

/** For when a stray quote would swallow the lines after it. */
const linesAlone = (text: string, delimiter: string, limit?: number) =>
  text.split('\n', limit).flatMap((line) => {
    const { lines, strayQuotes } = parsed(line, delimiter);
    return lines.map(({ cells }): TableLine => ({ cells, brokenQuotes: strayQuotes > 0 }));
  });

/** Junk holds something like a date now and then, and a schedule on most lines. */
function datesAreRare(lines: TableLine[]): boolean {
  const dated = lines.filter((line) => trimmedCells(line).some(holdsDate));
  return dated.length * MOST_LINES_PER_DATE < lines.length;
}

/**
 * The header is the line that names the most columns; one name could be chance, so it takes two. It holds no
 * date, and only one that names the date can stand below a game. With none, it is the line above the first game.
 */
function findHeader(lines: TableLine[]): { headerAt: number; score: number } {
  const top = lines.slice(0, TOP_LINES).map(trimmedCells);
  let best = { headerAt: -1, score: 1 };
  let firstGame = -1;
  top.forEach((cells, index) => {
    if (filledCount(cells) < 2) return;
    if (cells.some(holdsDate)) {
      if (firstGame < 0 || filledCount(top[firstGame] ?? []) * 2 < filledCount(cells)) firstGame = index;
      return;
    }
    const columns = columnsByHeader(cells);
    const score = Object.keys(columns).length;
    if (score > best.score && (firstGame < 0 || columns.date !== undefined))
      best = { headerAt: index, score };
  });
  if (best.headerAt >= 0) return best;
  if (firstGame < 0 || datesAreRare(lines.slice(firstGame))) return { headerAt: -1, score: 0 };
  const above = top[firstGame - 1] ?? [];
  const headerAt = filledCount(above) > 1 && !above.some(holdsDate) ? firstGame - 1 : -1;
  // Below any line of names, and higher the more cells it finds.
  return { headerAt, score: 1 - 1 / filledCount(top[firstGame] ?? []) };
}

/** Reads the top of the text each way. Not by papaparse's own guess, which title rows mislead. */
function likeliestLayout(text: string, declared: string | undefined) {
  const top = text.slice(0, TOP_CHARACTERS);
  const present = DELIMITERS.filter((delimiter) => delimiter === ',' || top.includes(delimiter));
  return (declared ? [declared] : present)
    .map((delimiter) => {
      const { lines, strayQuotes } = parsed(top, delimiter, TOP_LINES * 4);
      const { score } = findHeader(strayQuotes > 0 ? linesAlone(top, delimiter, TOP_LINES * 4) : lines);
      return { delimiter, strayQuotes, score };
    })
    .reduce((best, next) => (next.score > best.score ? next : best));
}

function linesOf(fileText: string): TableLine[] {
  const declared = DECLARED_DELIMITER.exec(fileText.slice(0, 200));
  const undeclared = declared ? fileText.slice(declared[0].length) : fileText;
  const body = undeclared.startsWith('\n') ? undeclared.replace(/^\n+/, '') : undeclared;
  // papaparse takes a quote for plain text when a space comes before it.
  const text = body.includes(' "') ? body.replace(/([,;\t|]) +"(?!")/g, '$1"') : body;
  const { delimiter, strayQuotes, score } = likeliestLayout(text, declared?.[1]);
  if (score === 0) throw new Refusal(NO_SCHEDULE);
  // Cutting the top off may itself leave one quote open.
  const whole = strayQuotes > 1 ? undefined : parsed(text, delimiter);
  return whole?.strayQuotes === 0 ? whole.lines : linesAlone(text, delimiter);
}

/** The table that these lines make under the given header. */
export function tableOf(lines: TableLine[], headerAt: number): Table {
  const headers = trimmedCells(lines[headerAt] ?? { cells: [] });
  const named = columnsByHeader(headers);
  const sample = lines
    .slice(headerAt + 1, headerAt + 1 + TOP_LINES)
    .map(trimmedCells)
    .find((cells) => filledCount(cells) > 1 && cells.some(holdsDate));
  const found = columnsByContent(sample ?? [], headers);
  // "Day" may be the weekday, so only a header that says "date" outranks the cells.
  const saysDate = /date/i.test(headers[named.date ?? -1] ?? '');
  const date = saysDate ? named.date : (found.date ?? named.date);
  return { lines, headerAt, headers, guessedColumns: { ...found, ...named, date } };
}

export function readTable(text: string): Table {
  const lines = linesOf(withinLimits(text));
  return tableOf(lines, findHeader(lines).headerAt);
}

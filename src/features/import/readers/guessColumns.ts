import type { ColumnRole, Columns, TableLine } from '../types';
import { readClock } from './clockText';
import { readDate, splitDateAndTime } from './dateText';

// Headers as letters only, the likeliest first. An earlier role has first pick.
const HEADERS: Record<ColumnRole, RegExp[]> = {
  date: [/^(game|match|event|start)?date((and)?time)?$/, /^(start(s|at|sat)?|when|datum|fecha|(game)?day)$/],
  time: [/^(game|match|event|start|kickoff)?time$/, /^(starts?|begins?|kickoff|ko|tipoff|firstpitch|hora)$/],
  zone: [/^(timezone|tz)$/],
  home: [/^(home|host)(team|school|club|side)?(name)?$/],
  away: [/^(away|visitors?|visiting|guests?|road)(team|school|club|side)?(name)?$/],
  title: [
    /^(title|subject|summary|matchup|teams|fixture|event(name|title)?)$/,
    /^(game|match)(name|title)?$/,
  ],
  location: [
    /^(game)?(location|venue|site|facility)(name)?$/,
    /^(place|where|field|court|gym|rink|stadium|arena|park|pitch|ground)(name)?$/,
    /^address$/,
  ],
  level: [/^(game|assignment|sport(and)?)?level$/, /^(age(group)?|division|grade|assignment)$/, /^league$/],
  status: [/^(game)?status$/],
  notes: [/^(game)?(notes?|comments?|description|remarks|details)$/],
};

const headerKey = (header: string) =>
  header
    .slice(0, 80)
    .toLowerCase()
    .replace(/\(.*\)|[^a-z#]/g, '');

export function columnsByHeader(headers: string[]): Columns {
  const unclaimed = headers.map(headerKey);
  const columns: Columns = {};
  for (const [role, patterns] of Object.entries(HEADERS) as [ColumnRole, RegExp[]][]) {
    // Beside team columns, "Game" is a number.
    if (role === 'title' && columns.home !== undefined && columns.away !== undefined) continue;
    const index = patterns
      .map((pattern) => unclaimed.findIndex((key) => pattern.test(key)))
      .find((found) => found >= 0);
    if (index === undefined) continue;
    columns[role] = index;
    unclaimed[index] = '';
  }
  return columns;
}

const NOT_THE_START = /^(end|finish|until|report|arriv|duration|created|updated|paid)/i;

function holdsDate(cell: string): boolean {
  const { date } = splitDateAndTime(cell);
  // A plain number is more often a game's number than a spreadsheet's count of days.
  if (/^\d*$/.test(date)) return false;
  const { monthFirst, dayFirst } = readDate(date);
  return (monthFirst ?? dayFirst) !== undefined;
}

const holdsOnlyTime = (cell: string) => /:|m\.?$/i.test(cell) && readClock(cell) !== undefined;

export const filledCount = ({ cells }: TableLine) => cells.filter(Boolean).length;

/** The date and time of a line, for headers in another language or none at all. */
export function columnsByContent(line: TableLine, headers: string[] = []): Columns {
  const cells = line.cells.map((cell, index) => (NOT_THE_START.test(headers[index] ?? '') ? '' : cell));
  const date = cells.findIndex(holdsDate);
  if (date < 0) return {};
  const hasOwnTime = /[1-9]/.test(splitDateAndTime(cells[date] ?? '').time);
  const time = hasOwnTime ? -1 : cells.findIndex(holdsOnlyTime);
  return time < 0 ? { date } : { date, time };
}

import { MAX_FILE_COLUMNS } from '@/domain/limits';
import type { Columns, TableLine } from '../types';
import { readDateCell } from './cellText';
import { readClock } from './clockText';
import { COLUMN_ROLES, columnOf } from './columns';
import { isSomeDate } from './dateText';
import { oneLine } from './gameText';

const PATTERNS = COLUMN_ROLES.map((role) => ({
  role,
  // A trailing 1 is the first of several, as in "Visitor_1".
  patterns: columnOf(role).headers.map((header) => new RegExp(`^(?:${header})1?$`)),
}));

const headerKey = (header: string) =>
  header
    .slice(0, 80)
    .toLowerCase()
    .replace(/\(.*\)|\[.*\]|[^a-z\d#]/g, '');

export const trimmedCells = ({ cells }: TableLine) => cells.slice(0, MAX_FILE_COLUMNS).map(oneLine);

export const filledCount = (cells: string[]) => cells.filter(Boolean).length;

export function columnsByHeader(headers: string[]): Columns {
  const unclaimed = headers.map(headerKey);
  const columns: Columns = {};
  for (const { role, patterns } of PATTERNS) {
    // Beside team columns, "Game" is a number.
    if (role === 'title' && columns.home !== undefined && columns.away !== undefined) continue;
    for (const pattern of patterns) {
      const index = unclaimed.findIndex((key) => key !== '' && pattern.test(key));
      if (index < 0) continue;
      columns[role] = index;
      if (!columnOf(role).shares) unclaimed[index] = '';
      break;
    }
  }
  return columns;
}

const NOT_THE_START = /^(end|finish|until|report|arriv|duration|created|updated)|paid|payment/i;

export function holdsDate(cell: string): boolean {
  // A plain number is more often a game's number than a count of days, and "3-1" a score.
  if (!/\d/.test(cell) || /^\W?\d+([-.,:]\d+)?$/.test(cell)) return false;
  return isSomeDate(readDateCell(cell).dates);
}

const holdsOnlyTime = (cell: string) => /:|m\.?$/i.test(cell) && readClock(cell) !== undefined;

/** The date and time of a line, for headers in another language or none at all. */
export function columnsByContent(line: string[], headers: string[]): Columns {
  const cells = line.map((cell, index) => (NOT_THE_START.test(headers[index] ?? '') ? '' : cell));
  const date = cells.findIndex(holdsDate);
  if (date < 0) return {};
  const time = readDateCell(cells[date] ?? '').time.clock ? -1 : cells.findIndex(holdsOnlyTime);
  return time < 0 ? { date } : { date, time };
}

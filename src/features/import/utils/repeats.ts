import type { DatedRow, ImportRow } from '../types';
import { isDated, traitsOf } from './traits';

/** Two lines with no time may be a doubleheader, so only timed ones can repeat. */
export function withRepeatsMarked(rows: ImportRow[]): ImportRow[] {
  const firstAt = new Map<string, DatedRow>();
  const met = new Set<string>();
  const identity = (row: DatedRow) => {
    const { minute, teams, names, level, location } = traitsOf(row);
    return `${minute}\n${teams}\n${level}\n${names.length === 2 ? '' : location}`;
  };
  return rows.map((row) => {
    if (!row.timeGiven || row.objection || row.calledOff || !isDated(row)) return row;
    const first = firstAt.get(row.startAt);
    if (!first) {
      firstAt.set(row.startAt, row);
      return row;
    }
    met.add(identity(first));
    const own = identity(row);
    if (met.has(own)) return { ...row, objection: 'Repeats an earlier row' };
    met.add(own);
    return row;
  });
}

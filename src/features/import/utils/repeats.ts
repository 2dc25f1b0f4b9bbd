import type { DatedRow, ImportRow } from '../types';
import { isDated, traitsOf } from './traits';

function identity(row: DatedRow) {
  const { teams, names, level, location } = traitsOf(row);
  return `${teams}\n${level}\n${names.length === 2 ? '' : location}`;
}

/** Two lines with no time may be a doubleheader, so only timed ones can repeat. */
export function withRepeatsMarked(rows: ImportRow[]): ImportRow[] {
  // A row stands for itself until another shares its start.
  const metAt = new Map<string, DatedRow | Set<string>>();
  return rows.map((row) => {
    if (!row.timeGiven || row.objection || row.calledOff || !isDated(row)) return row;
    let met = metAt.get(row.startAt);
    if (!met) {
      metAt.set(row.startAt, row);
      return row;
    }
    if (!(met instanceof Set)) metAt.set(row.startAt, (met = new Set([identity(met)])));
    const own = identity(row);
    if (met.has(own)) return { ...row, objection: 'Repeats an earlier row' };
    met.add(own);
    return row;
  });
}

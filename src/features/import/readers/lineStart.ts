import { HOUR_MS } from '@/domain/calendar';
import { remembered } from '@/domain/remembered';
import type { DateOrder, Mapping, TableLine } from '../types';
import type { DateCell, TimeCell } from './cellText';
import type { CellReaders } from './lineCells';
import { quoted, startAtNoon, startIn, startOnDevice, unreadable, type Start } from './start';
import { zoneNamed } from './zones';

const FIRST_MORNING_GAME = 7 * HOUR_MS;
const HALF_DAY = 12 * HOUR_MS;

/** Reads the starts of a table's lines, and notes whether any could be morning or evening. */
export function startReader(cell: CellReaders, headers: string[], mapping: Mapping, order: DateOrder) {
  const { columns, evening } = mapping;
  const zoneOf = remembered(zoneNamed);
  // As in "Time (ET)".
  const headerNote = /\(([^()]+)\)$/.exec(headers[columns.time ?? columns.date ?? -1] ?? '')?.[1];
  const headerZone = headerNote && zoneOf(headerNote) ? headerNote : '';
  let eitherHalf = false;
  let twentyFourHour = false;

  function atTime(midnight: number, { text, clock }: TimeCell, cells: string[], remarks: string[]): Start {
    if (!clock) return unreadable(`the time is ${quoted(text)}`);
    let wall = midnight + clock.sinceMidnight;
    twentyFourHour ||= clock.twentyFourHour;
    if (clock.halfUnknown) {
      const afternoon = clock.sinceMidnight < FIRST_MORNING_GAME;
      eitherHalf ||= !afternoon;
      if (afternoon || evening) {
        wall += HALF_DAY;
        remarks.push(`${quoted(text)} is read as PM`);
      }
    }
    const zoneName = clock.zoneName || cell.zone(cells) || headerZone;
    return zoneName ? startIn(zoneOf(zoneName), zoneName, wall) : startOnDevice(wall);
  }

  function startOf({ cells, brokenQuotes }: TableLine, date: DateCell, remarks: string[]): Start {
    if (brokenQuotes) return unreadable('a quotation mark is out of place');
    const { text, dates, time: ownTime } = date;
    const midnight = dates[order];
    if (midnight === undefined)
      return unreadable(text ? `${quoted(text)} is not a date` : 'no date is given');
    if (dates.yearless) remarks.push('Year not given, so the nearest is taken');
    const timeCell = cell.time(cells);
    const time = timeCell.text ? timeCell : ownTime;
    return time.open || cell.allDay(cells) ? startAtNoon(midnight) : atTime(midnight, time, cells, remarks);
  }

  return { startOf, halfOfDayUnclear: () => eitherHalf && (!twentyFourHour || !!evening) };
}

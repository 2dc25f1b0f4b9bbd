import { HOUR_MS } from '@/domain/calendar';
import type { ColumnRole, ImportRow, Mapping, Table, TableLine, TableReading } from '../types';
import { isTimeOpen, readClock, type Clock } from './clockText';
import { readDate, splitDateAndTime, type DateReadings } from './dateText';
import { filledCount } from './guessColumns';
import { importRow } from './importRow';
import { remembered } from './remembered';
import { quoted, startAtNoon, startIn, startOnDevice, unreadable, type Start } from './start';
import { zoneNamed } from './zones';

const FIRST_MORNING_GAME = 8 * HOUR_MS;
const NOON = 12 * HOUR_MS;
const OTHERWISE_DELIMITED = /\d[,;|][^ ]/;

interface Moment {
  dateText: string;
  timeText: string;
  dates: DateReadings;
  clock?: Clock;
}

function momentReader() {
  const datesOf = remembered(readDate);
  return (dateCell: string, timeCell: string): Moment => {
    const { date, time } = splitDateAndTime(dateCell);
    // Spreadsheets write a date alone with a time of midnight.
    const ownTime = /^(0?0:00(:00(\.0+)?)?|12:00(:00)? ?am)$/i.test(time) ? '' : time;
    const timeText = timeCell ? splitDateAndTime(timeCell).time || timeCell : ownTime;
    return { dateText: date, timeText, dates: datesOf(date), clock: readClock(timeText) };
  };
}

/** Undefined when the column fits both orders with different results, or neither order throughout. */
function provenOrder(column: DateReadings[]): keyof DateReadings | undefined {
  const differing = column.filter(({ monthFirst, dayFirst }) => monthFirst !== dayFirst);
  const fits = (order: keyof DateReadings) => differing.every((dates) => dates[order] !== undefined);
  if (differing.length === 0) return 'monthFirst';
  if (fits('monthFirst') === fits('dayFirst')) return undefined;
  return fits('dayFirst') ? 'dayFirst' : 'monthFirst';
}

/** A column with "2:00" but nothing like "14:00" or "09:00" is on a 12-hour clock and has lost its AM and PM. */
function lacksAmAndPm(moments: Moment[]): boolean {
  const bare = moments.flatMap(({ clock, timeText }) => (clock?.bare ? { ...clock, timeText } : []));
  return (
    bare.some(({ sinceMidnight }) => sinceMidnight < FIRST_MORNING_GAME) &&
    bare.every(({ sinceMidnight, timeText }) => sinceMidnight < NOON + HOUR_MS && !timeText.startsWith('0'))
  );
}

/** Titles, section headings and totals. */
function isDecoration(line: TableLine, row: ImportRow, { dateText }: Moment): boolean {
  const namesGame = row.homeTeam || row.awayTeam || row.assignmentLevel;
  const malformed = line.brokenQuotes || line.cells.some((cell) => OTHERWISE_DELIMITED.test(cell));
  if (malformed || row.timeGiven) return false;
  return filledCount(line) === 1 || (!namesGame && !row.startAt && !/\d/.test(dateText));
}

function warningFor({ columns }: Mapping, unclearOrder: keyof DateReadings | undefined) {
  if (columns.date === undefined) return 'No column is chosen for the date.';
  if ((columns.home ?? columns.away ?? columns.title ?? columns.level) === undefined)
    return 'No column is chosen for the teams.';
  if (!unclearOrder) return undefined;
  const first = unclearOrder === 'dayFirst' ? 'day' : 'month';
  return `The dates do not settle whether the day or the month comes first. They are read ${first} first.`;
}

export function readTableRows({ headers, lines }: Table, mapping: Mapping): TableReading {
  const cellOf = (cells: string[], role: ColumnRole) => cells[mapping.columns[role] ?? -1] ?? '';
  const readMoment = momentReader();
  const entries = lines.map((line) => ({
    line,
    moment: readMoment(cellOf(line.cells, 'date'), cellOf(line.cells, 'time')),
  }));

  const proven = provenOrder(entries.map(({ moment }) => moment.dates));
  const order = proven ?? (mapping.dayFirst ? 'dayFirst' : 'monthFirst');
  const halvesLost = lacksAmAndPm(entries.map(({ moment }) => moment));
  const zoneOf = remembered(zoneNamed);
  // As in "Time (ET)".
  const headerNote = /\(([^()]+)\)$/.exec(cellOf(headers, 'time') || cellOf(headers, 'date'))?.[1];
  const headerZone = headerNote && zoneOf(headerNote) ? headerNote : '';

  function startOf({ cells, brokenQuotes }: TableLine, { dateText, timeText, dates, clock }: Moment): Start {
    const midnight = dates[order];
    if (brokenQuotes) return unreadable('a quotation mark is out of place');
    if (midnight === undefined)
      return unreadable(dateText ? `${quoted(dateText)} is not a date with a year` : 'no date is given');
    if (isTimeOpen(timeText)) return startAtNoon(midnight);
    if (!clock) return unreadable(`the time is ${quoted(timeText)}`);

    const wall = midnight + clock.sinceMidnight;
    const zoneName = clock.zoneName || cellOf(cells, 'zone') || headerZone;
    const start = zoneName ? startIn(zoneOf(zoneName), zoneName, wall) : startOnDevice(wall);
    if (halvesLost && clock.bare && clock.sinceMidnight < NOON)
      start.objection ??= `${quoted(timeText)} has no AM or PM, and is read as morning`;
    return start;
  }

  const rows = entries.flatMap(({ line, moment }) => {
    const cell = (role: ColumnRole) => cellOf(line.cells, role);
    const row = importRow(startOf(line, moment), {
      title: cell('title'),
      home: cell('home'),
      away: cell('away'),
      level: cell('level'),
      location: cell('location'),
      notes: cell('notes'),
      status: cell('status'),
    });
    if (headers.length > 0 && line.cells.slice(headers.length).some(Boolean))
      row.objection ??= 'More cells than the header has, so its columns may be shifted';
    return isDecoration(line, row, moment) ? [] : [row];
  });
  return { rows, dateOrderUnclear: !proven, warning: warningFor(mapping, proven ? undefined : order) };
}

import type { Columns, ImportRow, Mapping, Table, TableLine, TableReading } from '../types';
import { orderOf } from './dateOrder';
import { joinedPlace } from './gameText';
import { filledCount, trimmedCells } from './guessColumns';
import { importRow } from './importRow';
import { cellReaders, type CellReaders } from './lineCells';
import { startReader } from './lineStart';
import { moneyReader } from './rowMoney';
import { quoted, type Start } from './start';

const OTHERWISE_DELIMITED = /^[^ ]*\d[,;|][^ ]*[,;| ]/;
const TOTAL = /^(\w+ )?((sub-?)?totals?|sum)\b/i;

/** Titles, section headings and totals. */
function isDecoration(line: TableLine, row: ImportRow, dateText: string): boolean {
  const cells = trimmedCells(line);
  if (line.brokenQuotes || OTHERWISE_DELIMITED.test(cells[0] ?? '')) return false;
  if (filledCount(cells) === 1) return true;
  if (row.startAt) return false;
  const namesGame = row.homeTeam || row.awayTeam || row.assignmentLevel || row.location;
  const wordy = cells.filter((cell) => /[a-z]{2}/i.test(cell)).length;
  return TOTAL.test(cells.find(Boolean) ?? '') || (!namesGame && !/\d/.test(dateText) && wordy < 3);
}

const repeatsHeader = (line: TableLine, headers: string[]) =>
  trimmedCells(line).slice(0, headers.length).join().toLowerCase() === headers.join().toLowerCase();

const firstWords = (line: TableLine) => quoted(trimmedCells(line).find(Boolean) ?? '');

function missingColumn(columns: Columns) {
  if (columns.date === undefined) return 'No column is chosen for the date.';
  const namesGames = (columns.home ?? columns.away ?? columns.title ?? columns.level) !== undefined;
  return namesGames ? undefined : 'No column is chosen for the teams.';
}

function rowOf(key: number, start: Start, cells: string[], cell: CellReaders, withMoney = false): ImportRow {
  const title = cell.title(cells);
  const home = cell.home(cells);
  const away = cell.away(cells);
  const notes = cell.notes(cells);
  const ownTeams = home.name !== '' || away.name !== '';
  const texts = {
    homeTeam: ownTeams ? home.name : title.homeTeam,
    awayTeam: ownTeams ? away.name : title.awayTeam,
    assignmentLevel: cell.level(cells) || title.assignmentLevel,
    location: joinedPlace(cell.location(cells), cell.subVenue(cells)) || title.location,
  };
  const notAGame =
    cell.status(cells).notAGame ??
    title.notAGame ??
    notes.notAGame ??
    home.notAGame ??
    away.notAGame ??
    cell.kind(cells) ??
    // Some leagues name the round's idle team on every line.
    (texts.homeTeam && texts.awayTeam ? undefined : cell.bye(cells));
  const row = importRow(key, start, texts, notes.text, cell.number(cells), notAGame);
  if (withMoney && notAGame?.wasAssigned) row.objection = start.objection;

  const { text, sport } = cell.sport(cells);
  if (sport) row.sport = sport;
  else if (text) row.remarks.push(`${quoted(text)} is not one of the sports`);
  return row;
}

export function readTableRows({ headers, headerAt, lines }: Table, mapping: Mapping): TableReading {
  const { columns, withMoney } = mapping;
  const cell = cellReaders(headers, mapping);
  const body = lines.slice(headerAt + 1).map((line) => ({ line, date: cell.date(line.cells) }));

  const dates = new Set(body.map(({ date }) => date.dates));
  if (columns.paidOn !== undefined) for (const { line } of body) dates.add(cell.paidOn(line.cells).dates);
  const { order, dateOrder, warning } = orderOf([...dates], mapping);
  const starts = startReader(cell, headers, mapping, order);
  const addMoney = moneyReader(cell, columns, order);

  const rows: ImportRow[] = [];
  const skipped = lines.slice(0, Math.max(0, headerAt)).map(firstWords);
  body.forEach(({ line, date }, index) => {
    const { cells } = line;
    const remarks: string[] = [];
    const row = rowOf(headerAt + 1 + index, starts.startOf(line, date, remarks), cells, cell, withMoney);
    const plainlyAGame = row.timeGiven || (row.startAt && row.homeTeam);
    if (!plainlyAGame && headerAt >= 0 && repeatsHeader(line, headers)) return;
    if (!plainlyAGame && isDecoration(line, row, date.text)) return skipped.push(firstWords(line));

    if (remarks.length > 0) row.remarks.push(...remarks);
    if (
      headerAt >= 0 &&
      cells.length > headers.length &&
      filledCount(trimmedCells(line).slice(headers.length))
    )
      row.objection ??= 'More cells than the header has, so its columns may be shifted';
    if (withMoney && row.startAt) addMoney(row, row.startAt, cells);
    rows.push(row);
  });

  const halfOfDayUnclear = starts.halfOfDayUnclear();
  const half = `Times from 7:00 to 11:59 with no AM or PM are read as ${mapping.evening ? 'evening' : 'morning'}.`;
  const warnings = [missingColumn(columns), warning, halfOfDayUnclear && half].filter(Boolean);
  return { rows, dateOrder, halfOfDayUnclear, skipped, warning: warnings.join(' ') || undefined };
}

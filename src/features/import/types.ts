import type { ImportedPayment } from '@/domain/changes/imports';
import type { Game, SportCode } from '@/domain/records';
import type { ColumnRole } from './readers/columns';

export type { ColumnRole };

export type CalledOff = 'canceled' | 'postponed';

export type GameTexts = Pick<Game, 'homeTeam' | 'awayTeam' | 'location' | 'assignmentLevel'>;

/** What a spreadsheet says beyond the schedule. */
export interface RowMoney extends Pick<Game, 'fee' | 'payer' | 'status'> {
  payment?: ImportedPayment;
}

/** One event of a calendar, or one line of a table. */
export interface ImportRow extends GameTexts, Pick<Game, 'notes' | 'externalUid'> {
  /** Its place in the file, which stays the same however the columns are read. */
  key: number;
  /** Null when the start cannot be read. */
  startAt: string | null;
  timeGiven: boolean;
  /** Why the row is not added unless the official ticks it. */
  objection?: string;
  calledOff?: CalledOff;
  remarks: string[];
  sport?: SportCode;
  money?: RowMoney;
}

export type DatedRow = ImportRow & { startAt: string };

export interface Reading {
  rows: ImportRow[];
  /** About the file as a whole. */
  warning?: string;
}

export type Columns = Partial<Record<ColumnRole, number>>;

export interface TableLine {
  /** Not trimmed. */
  cells: string[];
  brokenQuotes?: boolean;
}

export interface Table {
  /** Every line that is not blank, the header included. */
  lines: TableLine[];
  /** -1 when the file has no header. */
  headerAt: number;
  headers: string[];
  guessedColumns: Columns;
}

export type DateOrder = 'monthFirst' | 'dayFirst' | 'yearFirst';

export interface Mapping {
  columns: Columns;
  /** The device's own order. */
  dayFirst: boolean;
  groupingMark?: string;
  /** Chosen by hand. */
  order?: DateOrder;
  /** Takes 7:00 to 11:59, written with no AM or PM, as evening. */
  evening?: boolean;
  withMoney?: boolean;
}

export interface TableReading extends Reading {
  /** The order taken, and those that could be. Left out when there is no doubt. */
  dateOrder?: { taken: DateOrder; choices: DateOrder[] };
  /** Some time could be morning or evening. */
  halfOfDayUnclear: boolean;
  /** The first words of each title, heading or total that was left out. */
  skipped: string[];
}

export type Source = { calendar: Reading } | { table: Table };

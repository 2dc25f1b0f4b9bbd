import type { ImportedFields } from '@/domain/changes/imports';

/** One event of a calendar, or one line of a table. */
export interface ImportRow extends Omit<ImportedFields, 'startAt'> {
  /** Null when the start cannot be read. */
  startAt: string | null;
  timeGiven: boolean;
  /** Why the row starts unticked, whatever games are stored. */
  objection?: string;
  remarks: string[];
}

export interface Reading {
  rows: ImportRow[];
  /** About the file as a whole. */
  warning?: string;
}

export type ColumnRole =
  'date' | 'time' | 'zone' | 'home' | 'away' | 'title' | 'location' | 'level' | 'status' | 'notes';

export type Columns = Partial<Record<ColumnRole, number>>;

export interface TableLine {
  cells: string[];
  brokenQuotes?: boolean;
}

export interface Table {
  /** Empty when the file has none. */
  headers: string[];
  lines: TableLine[];
  guessedColumns: Columns;
}

export interface Mapping {
  columns: Columns;
  /** Counts only when the dates themselves do not tell. */
  dayFirst: boolean;
}

export interface TableReading extends Reading {
  dateOrderUnclear: boolean;
}

export type Source = { calendar: Reading } | { table: Table };

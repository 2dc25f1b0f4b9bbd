import type { ColumnRole, Table } from '../types';

export const ROLE_NAMES: Record<ColumnRole, string> = {
  date: 'Date',
  time: 'Time',
  home: 'Home team',
  away: 'Away team',
  title: 'Title with both teams',
  location: 'Location',
  level: 'Level',
  notes: 'Notes',
  status: 'Status',
  zone: 'Time zone',
};

export const COLUMN_ROLES = Object.keys(ROLE_NAMES) as ColumnRole[];

const SHOWN_LENGTH = 60;

export const columnName = ({ headers }: Table, index: number) =>
  headers[index]?.slice(0, SHOWN_LENGTH) || `Column ${index + 1}`;

export const columnExample = ({ lines }: Table, index: number) =>
  lines.find(({ cells }) => cells[index])?.cells[index]?.slice(0, SHOWN_LENGTH) ?? '';

export function columnPlaces({ headers, lines }: Table): number[] {
  const length = lines.reduce((widest, { cells }) => Math.max(widest, cells.length), headers.length);
  return Array.from({ length }, (_, index) => index);
}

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

export const columnName = ({ headers }: Table, place: number) =>
  headers[place]?.slice(0, SHOWN_LENGTH) || `Column ${place + 1}`;

export const columnExample = ({ lines }: Table, place: number) =>
  lines.find(({ cells }) => cells[place])?.cells[place]?.slice(0, SHOWN_LENGTH) ?? '';

export function columnPlaces({ headers, lines }: Table): number[] {
  const length = lines.reduce((widest, { cells }) => Math.max(widest, cells.length), headers.length);
  return Array.from({ length }, (_, place) => place);
}

import { MAX_FILE_COLUMNS } from '@/domain/limits';
import type { Table } from '../types';

const SHOWN_LENGTH = 60;
const SAMPLE_LINES = 200;

const sampleOf = ({ lines, headerAt }: Table) => lines.slice(headerAt + 1, headerAt + 1 + SAMPLE_LINES);

export const columnName = ({ headers }: Table, index: number) =>
  headers[index]?.slice(0, SHOWN_LENGTH) || `Column ${index + 1}`;

export const columnExample = (table: Table, index: number) =>
  sampleOf(table)
    .find(({ cells }) => cells[index]?.trim())
    ?.cells[index]?.trim()
    .slice(0, SHOWN_LENGTH) ?? '';

export const lineExample = ({ lines }: Table, index: number) =>
  lines[index]?.cells.filter(Boolean).join(', ').slice(0, SHOWN_LENGTH) ?? '';

export function columnPlaces(table: Table): number[] {
  const widest = Math.max(table.headers.length, ...sampleOf(table).map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(widest, MAX_FILE_COLUMNS) }, (_, index) => index);
}

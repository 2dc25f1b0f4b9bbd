import { MAX_IMPORT_MB } from '@/domain/limits';
import type { Feed } from '@/domain/records';
import { reasonFor } from '@/domain/refusal';
import { device } from '@/shared/config/device';
import { pickFile } from '@/shared/services/pickFile';
import { headersKey, rememberColumns, rememberedColumns } from '@/state/rememberedColumns';
import { COLUMN_ROLES, columnOf } from '../readers/columns';
import { prefersDayFirst } from '../readers/dateText';
import { trimmedCells } from '../readers/guessColumns';
import { readFileGradually } from '../readers/readFile';
import { tableOf, TOP_LINES } from '../readers/readTable';
import { readTableRows } from '../readers/tableRows';
import type { ColumnRole, Mapping, Reading, Table, TableReading } from '../types';

export interface OpenedCsv {
  table: Table;
  mapping: Mapping;
  reading: TableReading;
  roles: { role: ColumnRole; label: string; money?: boolean }[];
  /** How many lines, from the top, can be the header. */
  headerChoices: number;
  remap(changes: Partial<Mapping>): Opened;
  withHeaderAt(index: number): Opened;
}

/** A feed or file that has been read, and awaits the user's ticks. */
export interface Opened {
  reading: Reading;
  feed?: Feed;
  csv?: OpenedCsv;
}

function openTable(table: Table, mapping: Mapping): Opened {
  function reopen(next: Table, changes: Partial<Mapping>) {
    if (changes.columns) void rememberColumns(next.headers, changes.columns);
    return openTable(next, { ...mapping, ...changes });
  }

  const reading = readTableRows(table, mapping);
  const csv: OpenedCsv = {
    table,
    mapping,
    reading,
    roles: COLUMN_ROLES.map((role) => ({ role, ...columnOf(role) })),
    headerChoices: Math.min(TOP_LINES, table.lines.length),
    remap: (changes) => reopen(table, changes),
    withHeaderAt(index) {
      const next = tableOf(table.lines, index);
      return reopen(next, { columns: next.guessedColumns });
    },
  };
  return { reading, csv };
}

/** Columns chosen by hand for the same headers outrank the guess, wherever those headers stand. */
async function asLastMapped(guessed: Table) {
  const top = guessed.lines.slice(0, TOP_LINES).map((line) => headersKey(trimmedCells(line)));
  const saved = (await rememberedColumns()).find(({ headers }) => top.includes(headers));
  if (!saved) return { table: guessed, columns: guessed.guessedColumns };
  return { table: tableOf(guessed.lines, top.indexOf(saved.headers)), columns: saved.columns };
}

/** Gives neither when the user backs out of the picker. */
export async function openFile(
  onProgress: (share: number) => void,
): Promise<{ opened?: Opened; problem?: string }> {
  try {
    const file = await pickFile(MAX_IMPORT_MB);
    if (!file) return {};
    onProgress(0);
    const content = await readFileGradually(new Uint8Array(await file.arrayBuffer()), onProgress);
    if ('calendar' in content) return { opened: { reading: content.calendar } };
    const { table, columns } = await asLastMapped(content.table);
    const dayFirst = prefersDayFirst(device.locale);
    return { opened: openTable(table, { columns, dayFirst, groupingMark: device.groupingMark }) };
  } catch (error) {
    return { problem: reasonFor(error, 'This file could not be opened. Try again.') };
  }
}

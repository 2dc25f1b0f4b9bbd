import type { ImportPlan } from '@/domain/changes/imports';
import { MAX_IMPORT_MB } from '@/domain/limits';
import { reasonFor } from '@/domain/refusal';
import { device } from '@/shared/config/device';
import { pickFile } from '@/shared/services/pickFile';
import type { Mapping, Reading, Table } from '../types';
import { importReaders, type Readers } from './importReaders';

export interface OpenedCsv {
  table: Table;
  mapping: Mapping;
  dateOrderUnclear: boolean;
  remap(changes: Partial<Mapping>): Opened;
}

/** A feed or file that has been read, and awaits the user's ticks. */
export interface Opened {
  source: ImportPlan['source'];
  reading: Reading;
  csv?: OpenedCsv;
}

function openTable(readers: Readers, table: Table, mapping: Mapping): Opened {
  const { dateOrderUnclear, ...reading } = readers.readTableRows(table, mapping);
  const remap = (changes: Partial<Mapping>) => openTable(readers, table, { ...mapping, ...changes });
  return { source: 'file', reading, csv: { table, mapping, dateOrderUnclear, remap } };
}

/** Gives neither when the user backs out of the picker. */
export async function openFile(onPicked: () => void): Promise<{ opened?: Opened; problem?: string }> {
  try {
    const file = await pickFile(MAX_IMPORT_MB);
    if (!file) return {};
    onPicked();
    const readers = await importReaders.load();
    const content = readers.readFile(new Uint8Array(await file.arrayBuffer()));
    if ('calendar' in content) return { opened: { source: 'file', reading: content.calendar } };
    const { table } = content;
    const dayFirst = readers.prefersDayFirst(device.locale);
    return { opened: openTable(readers, table, { columns: table.guessedColumns, dayFirst }) };
  } catch (error) {
    return { problem: reasonFor(error, 'This file could not be opened. Try again.') };
  }
}

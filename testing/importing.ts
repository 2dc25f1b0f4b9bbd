// Drives an import as the preview screen does, without the screen.
import { randomUUID } from 'node:crypto';
import { checkChange, withGameRules } from '@/domain/changes/accept';
import { withImport } from '@/domain/changes/imports';
import type { Records } from '@/domain/records';
import { readFile, readTableRows } from '@/features/import/readers/readers';
import type { Mapping, TableReading } from '@/features/import/types';
import { planFor } from '@/features/import/utils/plan';
import { previewLines, startsTicked, type PreviewLine } from '@/features/import/utils/preview';

export function readingOf(content: string | Buffer, mapping: Partial<Mapping> = {}) {
  const source = readFile(Buffer.from(content));
  const reading: Partial<TableReading> & Pick<TableReading, 'rows'> =
    'calendar' in source
      ? source.calendar
      : readTableRows(source.table, { columns: source.table.guessedColumns, dayFirst: false, ...mapping });
  return reading;
}

interface Options extends Partial<Mapping> {
  /** Left out for a file. */
  feedId?: string;
  isTicked?: (line: PreviewLine) => boolean;
}

export function previewOf(content: string | Buffer, records: Records, options: Options = {}) {
  const feed = records.feeds.find(({ id }) => id === options.feedId);
  return previewLines(readingOf(content, options).rows, records.games, { ...records, feed });
}

/** Throws whatever a commit would. */
export const changed = (records: Records, proposed: Records) =>
  checkChange(records, withGameRules(records, proposed, new Date()));

export function imported(content: string | Buffer, records: Records, options: Options = {}): Records {
  const { feedId, isTicked = startsTicked } = options;
  const lines = previewOf(content, records, options);
  const ticks = new Map(lines.map((line) => [line.row.key, isTicked(line) ? 'take' : 'skip'] as const));
  return changed(
    records,
    withImport(records, planFor(lines, ticks, 'soccer', feedId), randomUUID, new Date()),
  );
}

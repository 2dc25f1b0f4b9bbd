import { remembered } from '@/domain/remembered';
import type { Mapping } from '../types';
import { COLUMN_ROLES, columnOf, type ColumnRole, type COLUMNS } from './columns';
import { oneLine } from './gameText';

/** For each column, what it says on a line. */
export type CellReaders = {
  [Role in ColumnRole]: (cells: string[]) => ReturnType<(typeof COLUMNS)[Role]['read']>;
};

/** Columns repeat themselves, so each different text is read once. */
export function cellReaders(headers: string[], { columns, groupingMark = ',' }: Mapping): CellReaders {
  function readerFor(role: ColumnRole) {
    const { read, keepsLineBreaks } = columnOf(role);
    const index = columns[role];
    const context = { header: headers[index ?? -1] ?? '', groupingMark };
    const blank = read('', context);
    if (index === undefined) return () => blank;

    const meaningOf = remembered((text: string) =>
      read(keepsLineBreaks ? text.trim() : oneLine(text), context),
    );
    return (cells: string[]) => meaningOf(cells[index] ?? '');
  }
  return Object.fromEntries(COLUMN_ROLES.map((role) => [role, readerFor(role)])) as CellReaders;
}

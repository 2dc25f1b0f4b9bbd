import { calendarDateOf } from '@/domain/calendar';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import { METHOD_NAMES } from '@/domain/wording';
import type { Columns, DateOrder, ImportRow } from '../types';
import { isNothing, readDateCell, readMethod } from './cellText';
import { readDate } from './dateText';
import { cutTo } from './importRow';
import type { CellReaders } from './lineCells';
import { isWithinYears, quoted } from './start';

/** Gives a function that adds a line's fee, payer, status and payment to its row. */
export function moneyReader(cell: CellReaders, columns: Columns, order: DateOrder) {
  const now = new Date().toISOString();

  return (row: ImportRow, startAt: string, cells: string[]) => {
    const actual = cell.fee(cells);
    const listed = actual.cents === undefined && !actual.problem ? cell.usualFee(cells) : actual;
    const paid = cell.paid(cells);
    const said = cell.status(cells);
    const when = paid.when && !cell.paidOn(cells).text ? readDateCell(paid.when) : cell.paidOn(cells);
    const dated = !isNothing(when.text);
    const whole = paid.whole || (columns.paid === undefined && (dated || said.saysPaid));
    const fee = listed.cents ?? (listed.problem ? 0 : (paid.cents ?? 0));
    const amount = whole ? fee : (paid.cents ?? 0);

    if (listed.cents === undefined && fee > 0)
      row.remarks.push('No fee given, so the amount paid is the fee');
    if (whole && fee === 0) row.remarks.push('Marked paid, but has no fee');
    if (dated && !whole && amount === 0) row.remarks.push('Has a date paid, but is not marked paid');

    const midnight = (when.dates.yearless ? readDate(when.text, Date.parse(startAt)) : when.dates)[order];
    const dateFits = midnight !== undefined && isWithinYears(midnight);
    const dateProblem = amount > 0 && dated && !dateFits;
    const status = row.calledOff ?? said.status ?? (startAt < now ? 'completed' : 'scheduled');
    row.objection ??=
      listed.problem ?? paid.problem ?? (dateProblem ? `The date paid is ${quoted(when.text)}.` : undefined);
    if (status === 'completed' && amount === 0) row.objection ??= said.doubt;

    const how = cell.method(cells) || (paid.how ?? '');
    const method = readMethod(how) ?? 'other';
    const saysMore = how.toLowerCase() !== METHOD_NAMES[method].toLowerCase();
    const payment = amount > 0 && {
      amount,
      paidOn: dateFits ? new Date(midnight).toISOString().slice(0, 10) : calendarDateOf(new Date(startAt)),
      method,
      note: saysMore ? cutTo(MAX_LINE_LENGTH, how, 'Method', row.remarks) : '',
    };
    row.money = {
      fee,
      payer: cutTo(MAX_LINE_LENGTH, cell.payer(cells), 'Payer', row.remarks),
      status,
      payment: payment || undefined,
    };
  };
}

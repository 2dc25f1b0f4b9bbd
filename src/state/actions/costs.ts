import { upsert, without } from '@/domain/changes/lists';
import type { Expense, Trip } from '@/domain/records';
import { changeRecords } from '../recordsStore';
import { changeWithUndo } from '../undo';

export const saveTrip = (trip: Trip) =>
  changeRecords((records) => ({ ...records, mileage: upsert(records.mileage, trip) }));

export const deleteTrip = (id: string) =>
  changeWithUndo('Trip deleted', (records) => ({
    ...records,
    mileage: without(records.mileage, (trip) => trip.id === id),
  }));

export const saveExpense = (expense: Expense) =>
  changeRecords((records) => ({ ...records, expenses: upsert(records.expenses, expense) }));

export const deleteExpense = (id: string) =>
  changeWithUndo('Expense deleted', (records) => ({
    ...records,
    expenses: without(records.expenses, (expense) => expense.id === id),
  }));

// The safety copy, the records from before a restore, and raw data set aside.
import { backupText, readBackup } from '@/domain/backup';
import { startOfDayMs } from '@/domain/calendar';
import type { Records } from '@/domain/records';
import { namesOn, putOn, readFrom, removeFrom, type Shelf } from './shelf';

export interface Copy {
  shelf: Shelf;
  name: string;
  madeAt: number;
}

// Several, so that a second wrong restore does not push out the records from before the first.
const KEPT: Record<Shelf, number> = { 'safety-copy': 1, 'before-restore': 5, 'raw-data': 5 };

// Version 1 named its safety copy for the day.
const timeOf = (name: string) => (name.includes('-') ? startOfDayMs(name.slice(0, 10)) : parseInt(name, 10));

/** Newest first. */
export const copiesOn = async (shelf: Shelf): Promise<Copy[]> =>
  (await namesOn(shelf))
    .map((name) => ({ shelf, name, madeAt: timeOf(name) }))
    .filter(({ madeAt }) => !Number.isNaN(madeAt))
    .sort((a, b) => b.madeAt - a.madeAt);

export const readCopy = ({ shelf, name }: Copy) => readFrom(shelf, name);

/** Older copies go only once the new one has been read back and has passed `check`. */
export async function keepText(
  shelf: Shelf,
  text: string,
  check: (text: string) => unknown = () => undefined,
) {
  const older = await copiesOn(shelf);
  let madeAt = Date.now();
  while (older.some((copy) => copy.madeAt === madeAt)) madeAt++;
  const name = `${madeAt}.json`;
  await putOn(shelf, name, text);
  try {
    if ((await readFrom(shelf, name)) !== text) throw new Error('The copy reads back differently.');
    check(text);
  } catch (error) {
    await removeFrom(shelf, name);
    throw error;
  }
  for (const copy of older.slice(KEPT[shelf] - 1)) await removeFrom(shelf, copy.name);
}

export const keepBackup = (shelf: Shelf, records: Records) =>
  keepText(shelf, backupText(records, new Date()), readBackup);

// A backup in the documents folder, for when the phone's database is lost or damaged.
import { Directory, File, Paths } from 'expo-file-system';
import { backupText, readBackup, type Backup } from '@/domain/backup';
import { calendarDateOf } from '@/domain/calendar';
import type { Records } from '@/domain/records';

const FINISHED_NAME = /^\d{4}-\d\d-\d\d\.json$/;
const folder = () => new Directory(Paths.document, 'safety-copy');
const entries = () => (folder().exists ? folder().list() : []);

const newestName = () =>
  entries()
    .map(({ name }) => name)
    .filter((name) => FINISHED_NAME.test(name))
    .sort()
    .at(-1);

export const hasSafetyCopy = () => newestName() !== undefined;

export async function readSafetyCopy(): Promise<Backup | null> {
  const name = newestName();
  return name ? readBackup(await new File(folder(), name).text()) : null;
}

/** Moving onto a file deletes it first, so each copy takes a new name and the old one goes last. */
export function refreshSafetyCopy(records: Records, now: Date) {
  const name = `${calendarDateOf(now)}.json`;
  try {
    if (newestName() === name) return;
    const draft = new File(folder(), 'unfinished');
    draft.create({ intermediates: true, overwrite: true });
    draft.write(backupText(records, now));
    draft.rename(name);
    for (const entry of entries()) if (entry.name !== name) entry.delete();
  } catch {
    // The older copy stands, and the next call tries again. A full disk already shows as "Not saved".
  }
}

export function removeSafetyCopies() {
  if (folder().exists) folder().delete();
}

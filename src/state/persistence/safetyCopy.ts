// A backup beside a phone's database, for when that is lost. A browser clears both together, so it keeps none.
import { Platform } from 'react-native';
import { backupText } from '@/domain/backup';
import { DAY_MS } from '@/domain/calendar';
import type { Records } from '@/domain/records';
import { copiesOn, keepText } from './copies';

const KEEPS_ONE = Platform.OS !== 'web';

let copied: Records | undefined;
let queue = Promise.resolve();

export const findSafetyCopy = async () => (KEEPS_ONE ? (await copiesOn('safety-copy'))[0] : undefined);

/** Forgets which records the copy holds, as a launch does. */
export const resetSafetyCopy = () => {
  copied = undefined;
  return queue;
};

async function refresh(records: Records, when: 'daily' | 'now') {
  if (!KEEPS_ONE || !records.settings || records === copied) return;
  const copy = await findSafetyCopy();
  if (when === 'daily' && copy && Math.abs(Date.now() - copy.madeAt) < DAY_MS) return;
  // Each record was checked on entering the store, so a copy that reads back the same is sound.
  await keepText('safety-copy', backupText(records, new Date()));
  copied = records;
}

/** On failure the older copy stands, and the next call tries again. A full disk already shows as "Not saved". */
export function refreshSafetyCopy(records: Records, when: 'daily' | 'now') {
  queue = queue.then(() => refresh(records, when)).catch(() => undefined);
  return queue;
}

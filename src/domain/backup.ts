import pick from 'lodash/pick';
import * as v from 'valibot';
import { isInstant } from './calendar';
import { checkRecords, type Unchecked } from './checkRecords';
import { COLLECTION_NAMES, NO_RECORDS, type Records } from './records';
import { reasonFor, Refusal } from './refusal';
import { upgradeFromVersion1 } from './upgrade';

const BACKUP_KIND = 'officiating-backup';
const BACKUP_FORMAT = 2;
const NOT_A_BACKUP = 'This file is not a backup from this app.';

const header = v.object({ kind: v.literal(BACKUP_KIND), format: v.number() });
const body = v.object({ savedAt: v.custom<string>(isInstant), records: v.looseObject({}) });

export interface Backup {
  savedAt: string;
  records: Records;
}

/** The subscription is left out: a file must never grant Pro. */
export function backupText({ entitlement, ...records }: Records, now: Date): string {
  return JSON.stringify({ kind: BACKUP_KIND, format: BACKUP_FORMAT, savedAt: now.toISOString(), records });
}

function parseJson(text: string): unknown {
  if (text === '') throw new Refusal('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    const wasBackup = text.slice(0, 100).includes(BACKUP_KIND);
    throw new Refusal(wasBackup ? 'This backup is cut short or damaged.' : NOT_A_BACKUP);
  }
}

export function readBackup(text: string): Backup {
  const file = parseJson(text.trim());
  if (!v.is(header, file)) throw new Refusal(NOT_A_BACKUP);
  if (file.format > BACKUP_FORMAT) {
    throw new Refusal('This backup comes from a newer version of the app. Update the app, then restore it.');
  }
  try {
    const { savedAt, records } = v.parse(body, file);
    const current: Unchecked = file.format === 1 ? upgradeFromVersion1(records) : records;
    const checked = checkRecords({ ...pick(current, COLLECTION_NAMES), entitlement: NO_RECORDS.entitlement });
    if (!checked.settings) throw new Refusal('Its settings are missing.');
    return { savedAt, records: checked };
  } catch (error) {
    throw new Refusal(`This backup is damaged. ${reasonFor(error, 'Its date or its records are missing.')}`);
  }
}

import { emptied, restoredFrom } from '@/domain/changes/wholeLedger';
import type { Records } from '@/domain/records';
import { clearCachedFiles } from '@/shared/services/files';
import { replaceRecords } from '../persistence/session';
import { removeSafetyCopies } from '../persistence/safetyCopy';

export const restoreBackup = (backup: Records) => replaceRecords((current) => restoredFrom(current, backup));

export function deleteAllData() {
  // The copies go first: one that outlived the records would be offered back at the next launch.
  removeSafetyCopies();
  clearCachedFiles();
  replaceRecords(emptied);
}

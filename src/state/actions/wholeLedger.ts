import { emptied, restoredFrom } from '@/domain/changes/wholeLedger';
import { holdsRecords, type Records } from '@/domain/records';
import { Refusal } from '@/domain/refusal';
import { showToast } from '@/shared/components/feedback/toastStore';
import { clearCachedFiles } from '@/shared/services/files';
import { commit } from '../commit';
import { keepBackup, keepText } from '../persistence/copies';
import { resetSafetyCopy } from '../persistence/safetyCopy';
import { clearShelves } from '../persistence/shelf';
import {
  keepSafetyCopySoon,
  leaveRecovery,
  overwriteRecords,
  rawStoredData,
  useStorageStatus,
} from '../persistence/storage';
import { currentRecords } from '../recordsStore';
import { forgetColumns } from '../rememberedColumns';

async function setAsideWhatIsReplaced() {
  const status = useStorageStatus.getState();
  if (status.phase === 'recovery') {
    if (status.trouble.kind !== 'vanished') await keepText('raw-data', await rawStoredData());
  } else if (holdsRecords(currentRecords())) await keepBackup('before-restore', currentRecords());
}

/** Rejects with a `Refusal`, and nothing changed, if what it replaces cannot be set aside first. */
export async function restoreRecords(restored: Records) {
  await setAsideWhatIsReplaced().catch(() => {
    throw new Refusal(
      'What is on this device could not be set aside first, so nothing was changed. Free some space and try again.',
    );
  });
  const canGoBack = currentRecords().settings !== null;
  commit((current) => restoredFrom(current, restored), {
    restores: true,
    onApplied: keepSafetyCopySoon,
    message: canGoBack ? 'Backup restored' : undefined,
  });
  leaveRecovery();
}

/** Rejects with a `Refusal` if nothing was deleted. */
export async function deleteAllData() {
  await overwriteRecords(emptied(currentRecords())).catch(() => {
    throw new Refusal('Nothing was deleted, because the device’s storage could not be written. Try again.');
  });
  try {
    await resetSafetyCopy();
    await clearShelves();
    await forgetColumns();
    clearCachedFiles();
  } catch {
    showToast(
      'Your records are deleted, but not the app’s copies of them. Delete all data again in Settings.',
    );
  }
}

import { undoneTo } from '@/domain/changes/wholeLedger';
import { COLLECTION_NAMES, type Records } from '@/domain/records';
import { showOffer } from '@/shared/components/feedback/toastStore';
import { confirmByTouch } from '@/shared/services/haptics';
import { changeRecords, currentRecords, useRecords } from './recordsStore';

/** Undo puts back the records as they were, so the offer ends with the next change: it would be lost too. */
export function changeWithUndo(message: string, change: (records: Records) => Records) {
  const before = currentRecords();
  changeRecords(change);
  const after = currentRecords();
  confirmByTouch();

  const withdraw = showOffer(message, 'Undo', () => changeRecords((current) => undoneTo(current, before)));
  const stopWatching = useRecords.subscribe((current) => {
    if (COLLECTION_NAMES.every((name) => name === 'entitlement' || current[name] === after[name])) return;
    stopWatching();
    withdraw();
  });
}

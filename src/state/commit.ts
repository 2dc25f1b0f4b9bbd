// The one way to change the records. One user action is one commit, so it is saved whole or not at all.
import { checkChange, withGameRules } from '@/domain/changes/accept';
import { undoneTo } from '@/domain/changes/wholeLedger';
import { COLLECTION_NAMES, type Records } from '@/domain/records';
import { showOffer } from '@/shared/components/feedback/toastStore';
import { confirmByTouch } from '@/shared/services/haptics';
import { currentRecords, setRecords, useRecords } from './recordsStore';

interface Options {
  /** Said beside Undo. Left out for bookkeeping that the user did not ask for. */
  message?: string;
  /** A restore brings its own statuses and free games, so those rules do not apply. */
  restores?: boolean;
  /** Runs after the change, and again after its Undo. */
  onApplied?: () => void;
}

/** Undo puts back the records as they were, so the offer ends with the next change: that would be lost too. */
function offerUndo(message: string, before: Records, apply: (records: Records) => void) {
  const after = currentRecords();
  const withdraw = showOffer(message, 'Undo', () => apply(undoneTo(currentRecords(), before)));
  const stopWatching = useRecords.subscribe((current) => {
    if (COLLECTION_NAMES.every((name) => name === 'entitlement' || current[name] === after[name])) return;
    stopWatching();
    withdraw();
  });
}

/** Throws a `Refusal`, with nothing changed, if a record or a rule turns the change down. */
export function commit(change: (records: Records) => Records, options: Options = {}) {
  const { message, restores, onApplied } = options;
  const before = currentRecords();
  const proposed = change(before);
  const after = checkChange(before, restores ? proposed : withGameRules(before, proposed, new Date()));
  if (COLLECTION_NAMES.every((name) => after[name] === before[name])) return;

  function apply(records: Records) {
    setRecords(records);
    onApplied?.();
  }

  apply(after);
  if (message === undefined) return;
  confirmByTouch();
  offerUndo(message, before, apply);
}

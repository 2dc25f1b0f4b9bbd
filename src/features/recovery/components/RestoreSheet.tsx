import type { Backup } from '@/domain/backup';
import type { Records } from '@/domain/records';
import { counted } from '@/domain/wording';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { showToast } from '@/shared/components/feedback/toastStore';
import { formatDay } from '@/shared/utils/formatDate';
import { restoreBackup } from '@/state/actions/wholeLedger';
import { useSession } from '@/state/persistence/session';
import { useRecords } from '@/state/recordsStore';

const contentsOf = ({ games, payments, mileage, expenses, reviews, crew, feeds }: Records) =>
  [
    counted(games.length, 'game'),
    counted(payments.length, 'payment'),
    counted(mileage.length, 'trip'),
    counted(expenses.length, 'expense'),
    counted(reviews.length, 'review'),
    counted(crew.length, 'crew member'),
    counted(feeds.length, 'feed'),
  ].join(', ');

interface Props {
  backup: Backup;
  onRestored?: () => void;
  onClosed: () => void;
}

export function RestoreSheet({ backup, onRestored, onClosed }: Props) {
  const current = useRecords(contentsOf);
  const unreadable = useSession(({ phase }) => phase === 'recovery');
  const replaced = unreadable
    ? 'whatever is left in the app’s storage'
    : `what is on this device: ${current}`;

  function restore() {
    restoreBackup(backup.records);
    showToast('Backup restored');
    onRestored?.();
  }

  return (
    <ConfirmSheet
      destructive
      title="Restore this backup?"
      message={`Saved ${formatDay(new Date(backup.savedAt))}, it holds ${contentsOf(backup.records)} and your settings.\n\nIt replaces ${replaced}.`}
      confirmLabel="Restore"
      onConfirm={restore}
      onClosed={onClosed}
    />
  );
}

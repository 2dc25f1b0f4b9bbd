import { holdsRecords, type Records } from '@/domain/records';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { reportRefusal } from '@/shared/components/feedback/reportRefusal';
import { formatDay } from '@/shared/utils/formatDate';
import { restoreRecords } from '@/state/actions/wholeLedger';
import { useStorageStatus } from '@/state/persistence/storage';
import { useRecords } from '@/state/recordsStore';
import { describeContents, describeLoss, type Restorable } from '../utils/restorable';

function whatComesIn({ records, losses, savedAt }: Restorable): string {
  const contents = describeContents(records);
  if (savedAt) return `Saved ${formatDay(new Date(savedAt))}, it holds ${contents} and your settings.`;
  const lost = losses.map((loss) => describeLoss(loss, records)).join(', ');
  return `Kept: ${contents}.\n\nLost: ${lost || 'nothing that the app can find'}.`;
}

const whatItReplaces = (current: Records) =>
  holdsRecords(current) &&
  `It replaces what is on this device: ${describeContents(current)}. Those are set aside, and Settings can bring them back.`;

interface Props {
  restorable: Restorable;
  onRestored?: () => void;
  onClosed: () => void;
}

export function RestoreSheet({ restorable, onRestored, onClosed }: Props) {
  const replaced = useRecords(whatItReplaces);
  const damaged = useStorageStatus(
    (status) => status.phase === 'recovery' && status.trouble.kind !== 'vanished',
  );
  const aside = damaged
    ? 'The raw data on this device is set aside first. Settings can save it to a file.'
    : replaced;
  return (
    <ConfirmSheet
      destructive={!!replaced}
      title={restorable.savedAt ? 'Restore this backup?' : 'Open what can be read?'}
      message={[whatComesIn(restorable), aside].filter(Boolean).join('\n\n')}
      confirmLabel={restorable.savedAt ? 'Restore' : 'Open'}
      onConfirm={() => restoreRecords(restorable.records).then(onRestored, reportRefusal)}
      onClosed={onClosed}
    />
  );
}

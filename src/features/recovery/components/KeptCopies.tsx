import { Button } from '@/shared/components/ui/Button';
import { offerFile } from '@/shared/services/offerFile';
import { formatDay, formatTime } from '@/shared/utils/formatDate';
import { readCopy, type Copy } from '@/state/persistence/copies';
import { useCopies } from '../hooks/useCopies';
import { RAW_DATA_FILE, readRestorable } from '../utils/restorable';
import { RestoreButton } from './RestoreButton';

const momentOf = ({ madeAt }: Copy) => `${formatDay(madeAt)}, ${formatTime(madeAt)}`;

/** What restores and recoveries have set aside. */
export function KeptCopies({ onRestored }: { onRestored?: () => void }) {
  const replaced = useCopies('before-restore');
  const rawData = useCopies('raw-data');
  return (
    <>
      {replaced.map((copy) => (
        <RestoreButton
          key={copy.name}
          icon="arrow-undo-outline"
          label={`Bring back the records from before the restore of ${momentOf(copy)}`}
          read={() => readCopy(copy).then(readRestorable)}
          onRestored={onRestored}
        />
      ))}
      {rawData.map((copy) => (
        <Button
          key={copy.name}
          variant="secondary"
          icon="download-outline"
          label={`Save the raw data set aside on ${momentOf(copy)}`}
          onPress={() => offerFile(RAW_DATA_FILE, 'application/json', () => readCopy(copy))}
        />
      ))}
    </>
  );
}

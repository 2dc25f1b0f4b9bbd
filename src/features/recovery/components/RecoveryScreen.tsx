import { holdsRecords } from '@/domain/records';
import type { Salvage } from '@/domain/salvage';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Frame } from '@/shared/components/layout/Frame';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Button } from '@/shared/components/ui/Button';
import { offerFile } from '@/shared/services/offerFile';
import { formatDay } from '@/shared/utils/formatDate';
import { readCopy } from '@/state/persistence/copies';
import type { Trouble } from '@/state/persistence/load';
import { openRecords, rawStoredData } from '@/state/persistence/storage';
import { useCopies } from '../hooks/useCopies';
import { RAW_DATA_FILE, readRestorable } from '../utils/restorable';
import { EraseButton } from './EraseButton';
import { KeptCopies } from './KeptCopies';
import { RestoreBackupButton } from './RestoreBackupButton';
import { RestoreButton } from './RestoreButton';

const TITLES: Record<Trouble['kind'], string> = {
  damaged: 'Some of your records are damaged',
  unreadable: 'Your records could not be opened',
  vanished: 'Your records were not found',
  newer: 'Update the app to open your records',
};

const FIRST_STEPS = {
  update: 'Update the app first: your records will then open as they were.',
  retry: 'This often passes, so tap Try again first. If it stays, restart the device.',
  salvage: 'Look at what can be read first: you see what is kept and what is lost before anything changes.',
  safetyCopy: 'Restore the safety copy first: it brings your records back as they were on its date.',
  backup: 'Save the raw data first, then restore your latest backup.',
};

function firstStep({ kind }: Trouble, canSalvage: boolean, hasCopy: boolean): keyof typeof FIRST_STEPS {
  if (kind === 'newer') return 'update';
  if (kind === 'unreadable') return 'retry';
  if (canSalvage) return 'salvage';
  return hasCopy ? 'safetyCopy' : 'backup';
}

export function RecoveryScreen({ trouble, salvage }: { trouble: Trouble; salvage: Salvage }) {
  const [safetyCopy] = useCopies('safety-copy');
  const canSalvage = trouble.kind !== 'newer' && holdsRecords(salvage.records);
  const first = firstStep(trouble, canSalvage, safetyCopy !== undefined);
  const variantOf = (step: typeof first) => (step === first ? 'primary' : 'secondary');
  return (
    <Frame testID="recovery">
      <Scroll>
        <EmptyState
          icon="medkit-outline"
          title={TITLES[trouble.kind]}
          advice={`${trouble.reason} Nothing has been changed.\n\n${FIRST_STEPS[first]}`}
        />
        {canSalvage && (
          <RestoreButton
            variant={variantOf('salvage')}
            icon="construct-outline"
            label="Open what can be read"
            read={async () => salvage}
          />
        )}
        {safetyCopy && (
          <RestoreButton
            variant={variantOf('safetyCopy')}
            icon="shield-checkmark-outline"
            label={`Restore the safety copy of ${formatDay(safetyCopy.madeAt)}`}
            read={() => readCopy(safetyCopy).then(readRestorable)}
          />
        )}
        <Button variant={variantOf('retry')} icon="refresh-outline" label="Try again" onPress={openRecords} />
        <RestoreBackupButton />
        <KeptCopies />
        <Button
          variant={variantOf('backup')}
          icon="download-outline"
          label="Save the raw data to a file"
          onPress={() => offerFile(RAW_DATA_FILE, 'application/json', rawStoredData)}
        />
        <EraseButton label="Start over" />
      </Scroll>
    </Frame>
  );
}

import { useEffect, useState } from 'react';
import type { Backup } from '@/domain/backup';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Notice } from '@/shared/components/feedback/Notice';
import { Frame, Scroll } from '@/shared/components/layout/Frame';
import { Button } from '@/shared/components/ui/Button';
import { offerFile } from '@/shared/services/offerFile';
import { formatDay } from '@/shared/utils/formatDate';
import type { Trouble } from '@/state/persistence/load';
import { readSafetyCopy } from '@/state/persistence/safetyCopy';
import { openRecords, rawStoredData } from '@/state/persistence/session';
import { EraseButton } from './EraseButton';
import { RestoreBackupButton } from './RestoreBackupButton';
import { RestoreSheet } from './RestoreSheet';

const TITLES: Record<Trouble['kind'], string> = {
  damaged: 'Your records could not be opened',
  vanished: 'Your records were not found',
  newer: 'Update the app to open your records',
};

function SafetyCopyButton() {
  const [copy, setCopy] = useState<Backup | 'unreadable' | null>(null);
  const [asking, setAsking] = useState(false);
  useEffect(() => void readSafetyCopy().then(setCopy, () => setCopy('unreadable')), []);

  if (copy === null) return null;
  if (copy === 'unreadable') return <Notice kind="error" message="The safety copy could not be read." />;
  return (
    <>
      <Button
        kind="quiet"
        icon="shield-checkmark-outline"
        label={`Restore the safety copy of ${formatDay(new Date(copy.savedAt))}`}
        onPress={() => setAsking(true)}
      />
      {asking && <RestoreSheet backup={copy} onClosed={() => setAsking(false)} />}
    </>
  );
}

export function RecoveryScreen({ trouble }: { trouble: Trouble }) {
  return (
    <Frame testID="recovery">
      <Scroll>
        <EmptyState
          icon="medkit-outline"
          title={TITLES[trouble.kind]}
          advice={`${trouble.reason} Nothing is changed until you choose what to do.`}
        />
        <Button icon="refresh-outline" label="Try again" onPress={openRecords} />
        <SafetyCopyButton />
        <RestoreBackupButton />
        <Button
          kind="quiet"
          icon="download-outline"
          label="Save the raw data to a file"
          onPress={() => offerFile('officiating-raw-data.json', 'application/json', rawStoredData)}
        />
        <EraseButton label="Start over" />
      </Scroll>
    </Frame>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { backupText } from '@/domain/backup';
import { calendarDateOf } from '@/domain/calendar';
import { freeGamesSentence } from '@/domain/freeLimit';
import { EraseButton, KeptCopies, RestoreBackupButton } from '@/features/recovery';
import { Button } from '@/shared/components/ui/Button';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { offerFile } from '@/shared/services/offerFile';
import { useEntitlement, useHasPro } from '@/state/entitlement';
import { currentRecords } from '@/state/recordsStore';

function saveBackup() {
  const now = new Date();
  void offerFile(`officiating-backup-${calendarDateOf(now)}.json`, 'application/json', () =>
    backupText(currentRecords(), now),
  );
}

export function DataSection({ onRestored }: { onRestored: () => void }) {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const isPro = useHasPro();
  return (
    <View className="gap-2">
      <Row
        icon="star-outline"
        title="Subscription"
        details={[isPro ? 'Pro is active' : freeGamesSentence(entitlement)]}
        onPress={() => navigation.navigate('Paywall')}
      />
      <SectionHeading title="Your data" />
      <Button
        variant="secondary"
        icon="share-outline"
        label="Export CSV"
        onPress={() => navigation.navigate('Export')}
      />
      <Button variant="secondary" icon="save-outline" label="Save a backup" onPress={saveBackup} />
      <RestoreBackupButton onRestored={onRestored} />
      <KeptCopies onRestored={onRestored} />
      <EraseButton label="Delete all data" />
    </View>
  );
}

import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { saveNow, useSession } from '@/state/persistence/session';

export function NotSavedBanner() {
  const failed = useSession((session) => session.phase === 'open' && session.saveFailed);
  if (!failed) return null;
  return (
    <View className="flex-row items-center gap-3 bg-alarm/10 px-4 py-2">
      <View className="flex-1">
        <Text variant="strong" tone="red">
          Not saved
        </Text>
        <Text variant="caption">
          Free some space, or save a backup from Settings before you close the app.
        </Text>
      </View>
      <Button kind="quiet" label="Retry" onPress={saveNow} />
    </View>
  );
}

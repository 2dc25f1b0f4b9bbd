import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Season } from '@/domain/season';
import { AppMark } from '@/shared/components/ui/AppMark';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { formatSeasonRange } from '@/shared/utils/formatDate';
import { useHasPro } from '@/state/entitlement';

export function HubHeader({ season }: { season: Season }) {
  const navigation = useNavigation();
  const isPro = useHasPro();
  return (
    <View className="flex-row items-center gap-2.5 px-4 pt-2">
      <AppMark />
      <View className="flex-1">
        <Text role="heading" aria-level={1} variant="cardTitle">
          Officiating
        </Text>
        <Text variant="caption" tone="lime">
          {formatSeasonRange(season)}
        </Text>
      </View>
      {isPro && (
        <View className="rounded-full bg-lime px-3 py-1">
          <Text variant="strong" tone="page">
            Pro
          </Text>
        </View>
      )}
      <IconButton
        outlined
        label="Settings"
        icon="settings-outline"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

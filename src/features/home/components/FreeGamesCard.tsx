import { View } from 'react-native';
import { FREE_GAMES, freeGamesSentence, freeGamesShown } from '@/domain/freeLimit';
import { Meter } from '@/shared/components/ui/Meter';
import { Text } from '@/shared/components/ui/Text';
import { useEntitlement, useHasPro } from '@/state/entitlement';

export function FreeGamesCard() {
  const entitlement = useEntitlement();
  if (useHasPro()) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 rounded-xl bg-card px-4 py-2">
      <Text variant="label" className="shrink">
        {freeGamesSentence(entitlement)}
      </Text>
      <View className="grow basis-16">
        <Meter share={freeGamesShown(entitlement) / FREE_GAMES} />
      </View>
    </View>
  );
}

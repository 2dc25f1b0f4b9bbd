import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Gap } from '@/domain/agenda';
import { gameTitle, joinWithDots } from '@/domain/wording';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatTime, formatWeekdayAndDay } from '@/shared/utils/formatDate';

const NEEDS = { status: 'Needs a status', fee: 'Needs a fee', date: 'Postponed, needs a date' };

/** A loose end, with the action that ties it up as its children. The rest of the row opens the game. */
export function GapRow({ gap: { gameBalance, missing }, children }: { gap: Gap; children: ReactNode }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { fontScale } = useWindowDimensions();
  const { game, startMs, due } = gameBalance;
  return (
    <View
      role="group"
      aria-label={gameTitle(game)}
      testID="game-row"
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-xl bg-card p-3"
    >
      <Tappable
        role="button"
        onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
        className="shrink grow gap-0.5 active:opacity-80"
        style={{ flexBasis: 160 * fontScale }}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {gameTitle(game)}
        </Text>
        <Text variant="caption" tone="muted">
          {joinWithDots(formatWeekdayAndDay(startMs), formatTime(startMs))}
        </Text>
        <Text variant="caption" tone="yellow">
          {joinWithDots(NEEDS[missing], due > 0 && money(due))}
        </Text>
      </Tappable>
      {children}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { sportOf } from '@/domain/sports';
import { joinWithDots, gameTitle } from '@/domain/wording';
import { useMoney } from '../../hooks/useMoney';
import { formatShortMonth, formatTime } from '../../utils/formatDate';
import { Text } from '../ui/Text';
import { SportIcon } from './SportIcon';
import { describeStanding } from './standing';
import { StatusWord } from './StatusWord';

interface Props {
  gameBalance: GameBalance;
  /** For lists that span seasons with no month headings. */
  showsYear?: boolean;
}

// Every row has the same lines, so a long list can jump to any of them unmeasured.
export const GameRow = memo(function GameRow({ gameBalance, showsYear }: Props) {
  const navigation = useNavigation();
  const money = useMoney();
  const { game, startMs } = gameBalance;
  const start = new Date(startMs);
  const { word, tone, cents } = describeStanding(gameBalance);
  const hasBothTeams = game.homeTeam !== '' && game.awayTeam !== '';
  const sportName = sportOf(game.sport).name;

  return (
    <Pressable
      role="button"
      testID="game-row"
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      className="flex-row items-center rounded-xl bg-card p-3.5 active:bg-raised"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2.5">
          <View
            role="img"
            aria-label={sportName}
            className="h-9 w-9 items-center justify-center rounded-full border-[1.5px] border-lime/30 bg-lime/10"
          >
            <SportIcon sport={game.sport} size={20} />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={1}>
              {hasBothTeams ? game.homeTeam : gameTitle(game)}
            </Text>
            <Text variant="rowTitle" tone={hasBothTeams ? 'white' : 'muted'} numberOfLines={1}>
              {hasBothTeams ? `vs ${game.awayTeam}` : sportName}
            </Text>
          </View>
        </View>
        <Text variant="caption" tone="faint" numberOfLines={1}>
          {joinWithDots(game.assignmentLevel, game.location, game.payer) || 'No location'}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <StatusWord status={game.status} />
          <Text variant="label" tone={tone} tabular>
            {cents === undefined ? word : `${money(cents)} ${word.toLowerCase()}`}
          </Text>
        </View>
      </View>
      <View className="mx-3 h-14 w-px bg-raised" />
      <View className="min-w-[62px] items-center">
        <Text variant="pageTitle">{start.getDate()}</Text>
        <Text variant="caption" tone="muted" className="uppercase">
          {showsYear ? `${formatShortMonth(start)} ${start.getFullYear()}` : formatShortMonth(start)}
        </Text>
        <Text variant="label" tone="lime" className="mt-0.5">
          {formatTime(start)}
        </Text>
      </View>
    </Pressable>
  );
});

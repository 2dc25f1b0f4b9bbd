import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { dayOfMonthOf, yearOf } from '@/domain/calendar';
import type { Game } from '@/domain/records';
import { sportOf } from '@/domain/sports';
import { gameTitle } from '@/domain/wording';
import { useMoney } from '../../hooks/useMoney';
import { formatShortMonth, formatTime, formatWeekday } from '../../utils/formatDate';
import { checkboxRole } from '../forms/Checkbox';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { rowDetails } from './rowWording';
import { SportIcon } from './SportIcon';
import { describeStanding } from './standing';
import { StatusWord } from './StatusWord';

function Matchup({ game, ticked }: { game: Game; ticked: boolean | undefined }) {
  const hasBothTeams = game.homeTeam !== '' && game.awayTeam !== '';
  const sportName = sportOf(game.sport).name;
  return (
    <View className="flex-row items-center gap-2.5">
      {ticked !== undefined && (
        <Icon name={ticked ? 'checkbox' : 'square-outline'} size={24} tone={ticked ? 'lime' : 'muted'} />
      )}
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
  );
}

function Start({ startMs, showsYear }: { startMs: number; showsYear: boolean | undefined }) {
  const month = formatShortMonth(startMs);
  return (
    <View className="min-w-[86px] items-center">
      <Text variant="pageTitle">{dayOfMonthOf(startMs)}</Text>
      <Text variant="caption" tone="muted" className="uppercase">
        {showsYear ? `${month} ${yearOf(startMs)}` : month}
      </Text>
      <Text variant="caption" tone="lime" className="mt-0.5">
        {`${formatWeekday(startMs)} ${formatTime(startMs)}`}
      </Text>
    </View>
  );
}

interface Props {
  gameBalance: GameBalance;
  /** For lists that span seasons with no month headings. */
  showsYear?: boolean;
  /** Leaves out the status, for a list in which it is always the same. */
  brief?: boolean;
  ticked?: boolean;
  /** With this, a tap ticks the game instead of opening it. */
  onToggle?: (gameId: string) => void;
}

// Every full row has the same lines, so a browser can jump to any of them unmeasured.
export const GameRow = memo(function GameRow({ gameBalance, showsYear, brief, ticked, onToggle }: Props) {
  const navigation = useNavigation();
  const money = useMoney();
  const { game, startMs } = gameBalance;
  const { word, tone, cents } = describeStanding(gameBalance);
  const behaviour = onToggle
    ? checkboxRole(ticked === true, () => onToggle(game.id))
    : { role: 'button' as const, onPress: () => navigation.navigate('GameDetail', { gameId: game.id }) };
  const details = (
    <Text variant="caption" tone="faint" numberOfLines={1} className={brief ? 'grow basis-12' : ''}>
      {rowDetails(game)}
    </Text>
  );

  return (
    <Tappable
      {...behaviour}
      testID="game-row"
      className={`flex-row items-center rounded-xl pl-3.5 pr-2 active:bg-raised ${brief ? 'py-2.5' : 'py-3.5'} ${
        ticked ? 'bg-lime/10' : 'bg-card'
      }`}
    >
      <View className="flex-1 gap-1.5">
        <Matchup game={game} ticked={ticked} />
        {!brief && details}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {brief ? details : <StatusWord status={game.status} />}
          <Text variant="label" tone={tone} tabular>
            {cents === undefined ? word : `${money(cents)} ${word.toLowerCase()}`}
          </Text>
        </View>
      </View>
      <View className="ml-3 mr-2 h-14 w-px bg-raised" />
      <Start startMs={startMs} showsYear={showsYear} />
    </Tappable>
  );
});

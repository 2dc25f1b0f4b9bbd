import { nextThreeGames } from '@/domain/agenda';
import { inSeason, totalEarned, totalOutstanding } from '@/domain/totals';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { GameRow } from '@/shared/components/game/GameRow';
import { Frame } from '@/shared/components/layout/Frame';
import { Scroll } from '@/shared/components/layout/Scroll';
import { AmountTile } from '@/shared/components/ui/AmountTile';
import { Button } from '@/shared/components/ui/Button';
import { Rise } from '@/shared/components/ui/Rise';
import { Text } from '@/shared/components/ui/Text';
import type { ScreenProps } from '@/shared/config/routes';
import { useBalances } from '@/state/balances';
import { useCurrentSeason, useToday } from '@/state/today';
import { AttentionLine } from './AttentionLine';
import { Destinations } from './Destinations';
import { FreeGamesCard } from './FreeGamesCard';
import { HubHeader } from './HubHeader';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const balances = useBalances();
  const season = useCurrentSeason();
  const nextGames = nextThreeGames(balances, useToday());
  const outstanding = totalOutstanding(balances);
  const addGame = () => navigation.navigate('GameEditor');
  const openMoney = () => navigation.navigate('Money');

  // The everyday destinations stay under the thumb, however long the page gets.
  const footer = (
    <>
      <Button grow variant="secondary" label="Games" onPress={() => navigation.navigate('Games')} />
      <Button grow variant="secondary" label="Money" onPress={openMoney} />
      <Button grow label="Add game" onPress={addGame} />
    </>
  );

  return (
    <Frame header={<HubHeader season={season} />} footer={footer}>
      <Scroll dense>
        <Rise className="flex-row gap-3">
          <AmountTile
            label="Earned this season"
            icon="trending-up-outline"
            cents={totalEarned(inSeason(balances, season))}
            testID="home-earned"
            onPress={openMoney}
          />
          <AmountTile
            label="Total outstanding"
            icon="hourglass-outline"
            cents={outstanding}
            tone={outstanding > 0 ? 'yellow' : 'white'}
            testID="home-outstanding"
            onPress={openMoney}
          />
        </Rise>
        <AttentionLine />
        <FreeGamesCard />
        <Rise order={1} className="gap-2">
          {balances.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title="No games yet"
              advice="Record a game and its fee to see who owes you what."
            >
              <Button label="Add your first game" onPress={addGame} />
            </EmptyState>
          ) : (
            <>
              <Text role="heading" aria-level={2} variant="heading">
                Next up
              </Text>
              {nextGames.map((gameBalance) => (
                <GameRow key={gameBalance.game.id} brief gameBalance={gameBalance} />
              ))}
              {nextGames.length === 0 && <EmptyLine text="Nothing is scheduled from today on." />}
            </>
          )}
        </Rise>
        <Rise order={2}>
          <Destinations />
        </Rise>
      </Scroll>
    </Frame>
  );
}

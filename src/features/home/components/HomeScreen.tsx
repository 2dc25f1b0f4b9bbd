import { View } from 'react-native';
import { nextThreeGames } from '@/domain/agenda';
import { inSeason, totalEarned, totalOutstanding } from '@/domain/totals';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { GameRow } from '@/shared/components/game/GameRow';
import { Frame } from '@/shared/components/layout/Frame';
import { Scroll } from '@/shared/components/layout/Scroll';
import { AmountTile } from '@/shared/components/ui/AmountTile';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useBalances } from '@/state/balances';
import { useCurrentSeason, useToday } from '@/state/today';
import { Destinations } from './Destinations';
import { FreeGamesCard } from './FreeGamesCard';
import { HubHeader } from './HubHeader';
import { AttentionSection } from './NeedsAttention';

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
      <Button grow kind="quiet" label="Games" onPress={() => navigation.navigate('Games')} />
      <Button grow kind="quiet" label="Money" onPress={openMoney} />
      <Button grow label="Add game" onPress={addGame} />
    </>
  );

  return (
    <Frame header={<HubHeader season={season} />} footer={footer}>
      <Scroll>
        <View className="flex-row gap-3">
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
        </View>
        <FreeGamesCard />
        {balances.length === 0 ? (
          <EmptyState
            icon="calendar-outline"
            title="No games yet"
            advice="Record a game and its fee to see who owes you what."
          >
            <Button label="Add your first game" onPress={addGame} />
          </EmptyState>
        ) : (
          <View className="gap-2">
            <SectionHeading title="Next up" />
            {nextGames.map((gameBalance) => (
              <GameRow key={gameBalance.game.id} gameBalance={gameBalance} />
            ))}
            {nextGames.length === 0 && <EmptyLine text="Nothing is scheduled from today on." />}
          </View>
        )}
        <AttentionSection />
        <Destinations />
      </Scroll>
    </Frame>
  );
}

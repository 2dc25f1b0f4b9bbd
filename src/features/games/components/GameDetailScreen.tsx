import { joinWithDots } from '@/domain/wording';
import { GameMileage } from '@/features/costs';
import { GameFee, GamePayments } from '@/features/payments';
import { GameReview } from '@/features/reviews';
import { Scroll } from '@/shared/components/layout/Scroll';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import type { ScreenProps } from '@/shared/config/routes';
import { useLeaveWhenGone } from '@/shared/hooks/useLeaveWhenGone';
import { formatTime, formatWeekdayAndDay } from '@/shared/utils/formatDate';
import { useGameBalance } from '@/state/balances';
import { BalanceCard } from './BalanceCard';
import { ChangeStatusButton } from './ChangeStatusButton';
import { DeleteGameButton } from './DeleteGameButton';
import { GameFacts } from './GameFacts';
import { PayActions } from './PayActions';

export function GameDetailScreen({ navigation, route }: ScreenProps<'GameDetail'>) {
  const { gameId } = route.params;
  const gameBalance = useGameBalance(gameId);
  useLeaveWhenGone(gameBalance);
  if (!gameBalance) return <GoneScreen what="game" />;
  const { game, startMs, payments } = gameBalance;

  return (
    <Screen
      title={formatWeekdayAndDay(startMs)}
      subtitle={joinWithDots(formatTime(startMs), game.location)}
      action={
        <IconButton
          outlined
          label="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate('GameEditor', { gameId })}
        />
      }
      footer={<PayActions gameBalance={gameBalance} />}
    >
      <Scroll key={gameId}>
        <BalanceCard gameBalance={gameBalance}>
          <ChangeStatusButton grow gameBalance={gameBalance} />
          <Button
            grow
            variant="secondary"
            label="Add another"
            onPress={() => navigation.navigate('GameEditor', { followsGameId: gameId })}
          />
        </BalanceCard>
        <GamePayments payments={payments} />
        <GameFee gameBalance={gameBalance} />
        <GameFacts game={game} />
        <GameMileage gameId={gameId} />
        <GameReview game={game} />
        <DeleteGameButton gameBalance={gameBalance} />
      </Scroll>
    </Screen>
  );
}

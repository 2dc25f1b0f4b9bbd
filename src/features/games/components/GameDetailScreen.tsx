import { useState } from 'react';
import { joinWithDots } from '@/domain/wording';
import { GameMileage } from '@/features/costs';
import { GameFee, GamePayments } from '@/features/payments';
import { GameReview } from '@/features/reviews';
import { Scroll } from '@/shared/components/layout/Scroll';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import type { ScreenProps } from '@/shared/config/routes';
import { formatTime, formatWeekdayAndDay } from '@/shared/utils/formatDate';
import { useGameBalance } from '@/state/balances';
import { saveGame } from '@/state/actions/games';
import { useGameSave } from '../hooks/useGameSave';
import { BalanceCard } from './BalanceCard';
import { DeleteGameButton } from './DeleteGameButton';
import { GameFacts } from './GameFacts';
import { PayActions } from './PayActions';
import { StatusSheet } from './StatusSheet';

export function GameDetailScreen({ navigation, route }: ScreenProps<'GameDetail'>) {
  const { gameId } = route.params;
  const gameBalance = useGameBalance(gameId);
  const [changingStatus, setChangingStatus] = useState(false);
  const { request, warning } = useGameSave(gameBalance, saveGame);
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
          <Button grow kind="quiet" label="Change status" onPress={() => setChangingStatus(true)} />
          <Button
            grow
            kind="quiet"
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
      {changingStatus && (
        <StatusSheet game={game} onChosen={request} onClosed={() => setChangingStatus(false)} />
      )}
      {warning}
    </Screen>
  );
}

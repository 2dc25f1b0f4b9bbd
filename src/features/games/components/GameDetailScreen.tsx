import { useState } from 'react';
import { dotted } from '@/domain/wording';
import { GameMileage } from '@/features/costs';
import { GamePayments } from '@/features/payments';
import { GameReview } from '@/features/reviews';
import { Scroll } from '@/shared/components/layout/Frame';
import { GoneScreen, Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import type { ScreenProps } from '@/shared/config/routes';
import { formatTime, formatWeekdayAndDay } from '@/shared/utils/formatDate';
import { useAccount } from '@/state/accounts';
import { saveGame } from '@/state/actions/games';
import { useGameSave } from '../hooks/useGameSave';
import { BalanceCard } from './BalanceCard';
import { DeleteGameButton } from './DeleteGameButton';
import { GameFacts } from './GameFacts';
import { PayActions } from './PayActions';
import { StatusSheet } from './StatusSheet';

export function GameDetailScreen({ navigation, route }: ScreenProps<'GameDetail'>) {
  const { gameId } = route.params;
  const account = useAccount(gameId);
  const [changingStatus, setChangingStatus] = useState(false);
  const { request, warning } = useGameSave(account, saveGame);
  if (!account) return <GoneScreen what="game" />;
  const { game, startMs, payments } = account;

  return (
    <Screen
      title={formatWeekdayAndDay(startMs)}
      subtitle={dotted(formatTime(startMs), game.location)}
      action={
        <IconButton
          outlined
          label="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate('GameEditor', { gameId })}
        />
      }
      footer={<PayActions account={account} />}
    >
      <Scroll key={gameId}>
        <BalanceCard account={account}>
          <Button grow kind="quiet" label="Change status" onPress={() => setChangingStatus(true)} />
          <Button
            grow
            kind="quiet"
            label="Add another"
            onPress={() => navigation.navigate('GameEditor', { followsGameId: gameId })}
          />
        </BalanceCard>
        <GamePayments payments={payments} />
        <GameFacts game={game} />
        <GameMileage gameId={gameId} />
        <GameReview game={game} />
        <DeleteGameButton account={account} />
      </Scroll>
      {changingStatus && (
        <StatusSheet game={game} onChosen={request} onClosed={() => setChangingStatus(false)} />
      )}
      {warning}
    </Screen>
  );
}

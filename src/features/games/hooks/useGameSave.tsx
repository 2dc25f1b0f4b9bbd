import { useState } from 'react';
import { earnedLostBy, type GameBalance } from '@/domain/balances';
import type { Game, GameStatus } from '@/domain/records';
import { useFreeLimitGate } from '@/features/subscription';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { useMoney } from '@/shared/hooks/useMoney';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';

/** What a change of status would cost, in words; undefined if nothing. */
function lossFrom(gameBalance: GameBalance, status: GameStatus, money: MoneyFormat) {
  const earned = earnedLostBy(gameBalance, status);
  const cancellationFee = status === 'canceled' ? 0 : gameBalance.steps.cancellation_fee;
  const losses = [
    cancellationFee > 0 && `removes its ${money(cancellationFee)} cancellation fee`,
    earned > 0 && `takes ${money(earned)} off what you have earned`,
  ].filter(Boolean);
  if (losses.length === 0) return undefined;
  return {
    title: earned > 0 ? 'This lowers your earnings' : 'This removes the cancellation fee',
    message: `Marking this game ${status} ${losses.join(' and ')}. Its payments are kept.`,
  };
}

/** Puts a changed game through the free limit and the warning about lost money. Render `warning`. */
export function useGameSave(gameBalance: GameBalance | undefined, save: (game: Game) => void) {
  const money = useMoney();
  const gate = useFreeLimitGate();
  const [pending, setPending] = useState<{ game: Game; title: string; message: string }>();
  const saveThroughGate = (game: Game) => gate(() => save(game));

  function request(game: Game) {
    const loss = gameBalance && lossFrom(gameBalance, game.status, money);
    if (loss) setPending({ game, ...loss });
    else saveThroughGate(game);
  }

  const warning = pending && (
    <ConfirmSheet
      title={pending.title}
      message={pending.message}
      confirmLabel={`Mark ${pending.game.status}`}
      onConfirm={() => saveThroughGate(pending.game)}
      onClosed={() => setPending(undefined)}
    />
  );

  return { request, warning };
}

import { useState } from 'react';
import { earnedLostBy, type GameBalance } from '@/domain/balances';
import type { Game } from '@/domain/records';
import { useFreeLimitGate } from '@/features/subscription';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { useMoney } from '@/shared/hooks/useMoney';

/** Puts a changed game through the free limit and the warning about lower earnings. Render `warning`. */
export function useGameSave(gameBalance: GameBalance | undefined, save: (game: Game) => void) {
  const money = useMoney();
  const gate = useFreeLimitGate();
  const [pending, setPending] = useState<{ game: Game; lost: number }>();
  const saveThroughGate = (game: Game) => gate(() => save(game));

  function request(game: Game) {
    const lost = gameBalance ? earnedLostBy(gameBalance, game.status) : 0;
    if (lost > 0) setPending({ game, lost });
    else saveThroughGate(game);
  }

  const warning = pending && (
    <ConfirmSheet
      title="This lowers your earnings"
      message={`Marking this game ${pending.game.status} takes ${money(pending.lost)} off what you have earned. Its payments are kept.`}
      confirmLabel={`Mark ${pending.game.status}`}
      onConfirm={() => saveThroughGate(pending.game)}
      onClosed={() => setPending(undefined)}
    />
  );

  return { request, warning };
}

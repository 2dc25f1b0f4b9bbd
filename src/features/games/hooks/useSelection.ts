import { useState } from 'react';
import type { GameBalance } from '@/domain/balances';

/** Ticked games. Only those in the list count, so nothing that a filter hides is ever changed. */
export function useSelection(listed: GameBalance[]) {
  const [ticked, setTicked] = useState<ReadonlySet<string>>();

  const toggle = (gameId: string) =>
    setTicked((current) => {
      const next = new Set(current);
      if (!next.delete(gameId)) next.add(gameId);
      return next;
    });

  return {
    /** Undefined until Select is tapped. */
    ticked,
    chosen: ticked?.size ? listed.filter(({ game }) => ticked.has(game.id)) : [],
    toggle,
    tickNone: () => setTicked(new Set()),
    tickAll: () => setTicked(new Set(listed.map(({ game }) => game.id))),
    end: () => setTicked(undefined),
  };
}

export type Selection = ReturnType<typeof useSelection>;

import { useState } from 'react';
import type { GameBalance } from '@/domain/balances';
import { Button } from '@/shared/components/ui/Button';
import { saveGame } from '@/state/actions/games';
import { useGameSave } from '../hooks/useGameSave';
import { StatusSheet } from './StatusSheet';

export function ChangeStatusButton({ gameBalance, grow }: { gameBalance: GameBalance; grow?: boolean }) {
  const [open, setOpen] = useState(false);
  const { request, warning } = useGameSave(gameBalance, saveGame);
  return (
    <>
      <Button grow={grow} variant="secondary" label="Change status" onPress={() => setOpen(true)} />
      {open && <StatusSheet game={gameBalance.game} onChosen={request} onClosed={() => setOpen(false)} />}
      {warning}
    </>
  );
}

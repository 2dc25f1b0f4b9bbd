import { useState } from 'react';
import { byId } from '@/domain/changes/lists';
import type { Game } from '@/domain/records';
import { gameTitle } from '@/domain/wording';
import { OptionSheet } from '@/shared/components/forms/OptionSheet';
import { PickerBox } from '@/shared/components/forms/PickerBox';
import { gameOccasion, gameSearchKey } from '@/shared/utils/gameOccasion';
import { useBalances } from '@/state/balances';
import { useRecords } from '@/state/recordsStore';

interface Props {
  gameId: string | null;
  onPick: (game: Game | undefined) => void;
}

const NO_GAME = 'No game';

function GameSheet({ gameId, onPick, onClosed }: Props & { onClosed: () => void }) {
  const newestFirst = [...useBalances()].reverse();
  return (
    <OptionSheet
      title="Game"
      options={[null, ...newestFirst]}
      keyOf={(gameBalance) => gameBalance?.game.id ?? ''}
      nameOf={(gameBalance) => (gameBalance ? gameTitle(gameBalance.game) : NO_GAME)}
      detailOf={(gameBalance) => (gameBalance ? gameOccasion(gameBalance.game) : '')}
      searchKeyOf={(gameBalance) => (gameBalance ? gameSearchKey(gameBalance) : '')}
      isChosen={(gameBalance) => (gameBalance?.game.id ?? null) === gameId}
      onPick={(gameBalance) => onPick(gameBalance?.game)}
      onClosed={onClosed}
    />
  );
}

export function GameField(props: Props) {
  const games = useRecords((records) => records.games);
  const game = props.gameId === null ? undefined : byId(games, props.gameId);
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        label="Game"
        shown={game ? gameTitle(game) : NO_GAME}
        hint={game && gameOccasion(game)}
        onPress={() => setOpen(true)}
      />
      {open && <GameSheet {...props} onClosed={() => setOpen(false)} />}
    </>
  );
}

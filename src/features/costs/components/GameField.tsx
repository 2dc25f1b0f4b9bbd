import { useState } from 'react';
import { byId } from '@/domain/changes/lists';
import { gameTitle } from '@/domain/wording';
import type { FieldProps } from '@/shared/components/forms/Field';
import { OptionSheet } from '@/shared/components/forms/OptionSheet';
import { PickerBox } from '@/shared/components/forms/PickerBox';
import { formatDay } from '@/shared/utils/formatDate';
import { useBalances } from '@/state/balances';
import { useRecords } from '@/state/recordsStore';

type Props = Omit<FieldProps<string | null>, 'label'>;

const NO_GAME = 'No game';

function GameSheet({ value, onChange, onClosed }: Props & { onClosed: () => void }) {
  const newestFirst = [...useBalances()].reverse();
  return (
    <OptionSheet
      title="Game"
      options={[null, ...newestFirst]}
      keyOf={(gameBalance) => gameBalance?.game.id ?? ''}
      nameOf={(gameBalance) => (gameBalance ? gameTitle(gameBalance.game) : NO_GAME)}
      detailOf={(gameBalance) => (gameBalance ? formatDay(gameBalance.startMs) : '')}
      isChosen={(gameBalance) => (gameBalance?.game.id ?? null) === value}
      onPick={(gameBalance) => onChange(gameBalance?.game.id ?? null)}
      onClosed={onClosed}
    />
  );
}

export function GameField(props: Props) {
  const game = useRecords(({ games }) => byId(games, props.value));
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox label="Game" shown={game ? gameTitle(game) : NO_GAME} onPress={() => setOpen(true)} />
      {open && <GameSheet {...props} onClosed={() => setOpen(false)} />}
    </>
  );
}

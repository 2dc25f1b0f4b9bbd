import type { ReactElement } from 'react';
import type { GameBalance } from '@/domain/balances';
import { List } from '../layout/List';
import { GameRow } from './GameRow';

interface Props {
  balances: GameBalance[];
  header?: ReactElement;
  empty: ReactElement;
}

/** Games of any seasons, each with its year. */
export function GameList({ balances, header, empty }: Props) {
  return (
    <List
      items={balances}
      keyOf={({ game }) => game.id}
      renderRow={(gameBalance) => <GameRow gameBalance={gameBalance} showsYear />}
      header={header}
      empty={empty}
    />
  );
}

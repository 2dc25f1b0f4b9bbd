import type { ReactElement } from 'react';
import type { Account } from '@/domain/accounts';
import { List } from '../layout/List';
import { GameRow } from './GameRow';

interface Props {
  accounts: Account[];
  header?: ReactElement;
  empty: ReactElement;
}

/** Games of any seasons, each with its year. */
export function GameList({ accounts, header, empty }: Props) {
  return (
    <List
      items={accounts}
      keyOf={({ game }) => game.id}
      renderRow={(account) => <GameRow account={account} showsYear />}
      header={header}
      empty={empty}
    />
  );
}

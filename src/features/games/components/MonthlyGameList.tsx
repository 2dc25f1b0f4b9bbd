import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { GameRow } from '@/shared/components/game/GameRow';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatMonth } from '@/shared/utils/formatDate';
import { useToday } from '@/state/today';
import type { Selection } from '../hooks/useSelection';
import { isHeading, listingOf, openingIndex, type ListEntry } from '../utils/gameListing';
import { MonthList } from './MonthList';

interface Props {
  balances: GameBalance[];
  selection: Selection;
  empty: ReactElement;
  /** The list goes back to today whenever this changes, or an empty list fills. */
  reopensOn: unknown;
}

export function MonthlyGameList({ balances, selection: { ticked, toggle }, empty, reopensOn }: Props) {
  const money = useMoney();
  const listing = listingOf(balances);

  const renderEntry = (entry: ListEntry) =>
    isHeading(entry) ? (
      <View className="bg-page px-4 py-1">
        <SectionHeading
          title={formatMonth(entry.month)}
          note={entry.monthOutstanding > 0 ? `${money(entry.monthOutstanding)} outstanding` : undefined}
        />
      </View>
    ) : (
      <View className="px-4 pb-2">
        <GameRow gameBalance={entry} ticked={ticked?.has(entry.game.id)} onToggle={ticked && toggle} />
      </View>
    );

  return (
    <MonthList
      listing={listing}
      renderEntry={renderEntry}
      empty={<View className="p-4">{empty}</View>}
      opening={openingIndex(listing.entries, useToday())}
      reopensOn={balances.length > 0 && reopensOn}
    />
  );
}

import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { FloatingAdd } from '@/shared/components/ui/FloatingAdd';
import type { ScreenProps } from '@/shared/config/routes';
import { useBalances } from '@/state/balances';
import { useSelection } from '../hooks/useSelection';
import { filterGames, NO_FILTER } from '../utils/gameListing';
import { GameFilters } from './GameFilters';
import { MonthlyGameList } from './MonthlyGameList';
import { SelectionActions } from './SelectionActions';

export function GamesScreen({ navigation }: ScreenProps<'Games'>) {
  const balances = useBalances();
  const [filter, setFilter] = useState(NO_FILTER);
  // A keystroke shows first; the search through all the years follows it.
  const applied = useDeferredValue(filter);
  const listed = filterGames(balances, applied);
  const selection = useSelection(listed);
  const { chosen } = selection;
  const selecting = selection.ticked !== undefined;
  const addGame = () => navigation.navigate('GameEditor');

  const empty =
    balances.length === 0 ? (
      <EmptyState
        icon="calendar-outline"
        title="No games yet"
        advice="Add a game, or import your assignments from a calendar or a file."
      >
        <Button label="Add your first game" onPress={addGame} />
        <Button variant="secondary" label="Import" onPress={() => navigation.navigate('Import')} />
      </EmptyState>
    ) : (
      <EmptyState icon="search-outline" title="No games match">
        <Button variant="secondary" label="Clear search and filters" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );

  const action = selecting ? (
    <View className="max-w-[50%] flex-row flex-wrap justify-end">
      {chosen.length > 0 && chosen.length === listed.length ? (
        <Button variant="link" label="Select none" onPress={selection.tickNone} />
      ) : (
        <Button variant="link" label="Select all" onPress={selection.tickAll} />
      )}
      <Button variant="link" label="Done" onPress={selection.end} />
    </View>
  ) : (
    balances.length > 0 && <Button variant="link" label="Select" onPress={selection.tickNone} />
  );

  return (
    <Screen
      title={selecting ? `${chosen.length} selected` : 'Games'}
      action={action}
      footer={selecting ? <SelectionActions chosen={chosen} onDone={selection.end} /> : undefined}
    >
      {balances.length > 0 && (
        <GameFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      )}
      <MonthlyGameList balances={listed} selection={selection} empty={empty} reopensOn={applied} />
      {!selecting && <FloatingAdd label="Add game" onPress={addGame} />}
    </Screen>
  );
}

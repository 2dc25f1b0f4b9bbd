import { useState } from 'react';
import { View } from 'react-native';
import { GAME_STATUSES, SPORT_CODES } from '@/domain/records';
import { STATUS_NAMES } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { TextField } from '@/shared/components/forms/TextField';
import { SportChip } from '@/shared/components/game/SportChip';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { FloatingAdd } from '@/shared/components/ui/FloatingAdd';
import type { ScreenProps } from '@/shared/config/routes';
import { toggled } from '@/shared/utils/toggled';
import { useBalances } from '@/state/balances';
import { filterGames, NO_FILTER, type GameFilter } from '../utils/gameListing';
import { MonthlyGameList } from './MonthlyGameList';

function Filters({
  filter,
  onChange,
}: {
  filter: GameFilter;
  onChange: (changes: Partial<GameFilter>) => void;
}) {
  const worked = new Set(useBalances().map(({ game }) => game.sport));
  const { search, unpaidOnly, statuses, sports } = filter;
  return (
    <View className="gap-2 border-b border-raised px-4 py-3">
      <TextField
        unlabelled
        kind="search"
        label="Search games"
        placeholder="Search teams, places, levels, payers"
        value={search}
        onChange={(text) => onChange({ search: text })}
      />
      <ChipRow scrolls>
        <Chip label="Unpaid" chosen={unpaidOnly} onPress={() => onChange({ unpaidOnly: !unpaidOnly })} />
        {GAME_STATUSES.map((status) => (
          <Chip
            key={status}
            label={STATUS_NAMES[status]}
            chosen={statuses.includes(status)}
            onPress={() => onChange({ statuses: toggled(statuses, status) })}
          />
        ))}
      </ChipRow>
      <ChipRow scrolls>
        {SPORT_CODES.filter((sport) => worked.has(sport) || sports.includes(sport)).map((sport) => (
          <SportChip
            key={sport}
            sport={sport}
            chosen={sports.includes(sport)}
            onPress={() => onChange({ sports: toggled(sports, sport) })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

export function GamesScreen({ navigation }: ScreenProps<'Games'>) {
  const balances = useBalances();
  const [filter, setFilter] = useState(NO_FILTER);
  const addGame = () => navigation.navigate('GameEditor');

  const empty =
    balances.length === 0 ? (
      <EmptyState
        icon="calendar-outline"
        title="No games yet"
        advice="Add a game, or import your assignments from a calendar or a file."
      >
        <Button label="Add your first game" onPress={addGame} />
        <Button kind="quiet" label="Import" onPress={() => navigation.navigate('Import')} />
      </EmptyState>
    ) : (
      <EmptyState icon="search-outline" title="No games match">
        <Button kind="quiet" label="Clear search and filters" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );

  return (
    <Screen title="Games">
      {balances.length > 0 && (
        <Filters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      )}
      {/* A new filter starts a new list, which again opens near today. */}
      <MonthlyGameList key={JSON.stringify(filter)} balances={filterGames(balances, filter)} empty={empty} />
      <FloatingAdd label="Add game" onPress={addGame} />
    </Screen>
  );
}

import { View } from 'react-native';
import { GAME_STATUSES, SPORT_CODES } from '@/domain/records';
import { STATUS_NAMES } from '@/domain/wording';
import { TextField } from '@/shared/components/forms/TextField';
import { SportChip } from '@/shared/components/game/SportChip';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { toggled } from '@/shared/utils/toggled';
import { useBalances } from '@/state/balances';
import { prepareSearch, type GameFilter } from '../utils/gameListing';

interface Props {
  filter: GameFilter;
  onChange: (changes: Partial<GameFilter>) => void;
}

export function GameFilters({ filter, onChange }: Props) {
  const balances = useBalances();
  const worked = new Set(balances.map(({ game }) => game.sport));
  const { search, unpaidOnly, statuses, sports } = filter;
  return (
    <View className="gap-2 border-b border-raised px-4 py-3">
      <TextField
        unlabelled
        variant="search"
        label="Search games"
        placeholder="Search teams, places, levels, payers"
        value={search}
        onChange={(text) => onChange({ search: text })}
        onFocus={() => prepareSearch(balances)}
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

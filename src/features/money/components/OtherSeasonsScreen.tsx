import { unpaidOutside } from '@/domain/totals';
import { Screen } from '@/shared/components/layout/Screen';
import type { ScreenProps } from '@/shared/config/routes';
import { formatSeasonRange } from '@/shared/utils/formatDate';
import { useBalances } from '@/state/balances';
import { UnpaidGames } from './UnpaidGames';

export function OtherSeasonsScreen({ route }: ScreenProps<'OtherSeasons'>) {
  const season = Number(route.params.season);
  const unpaid = unpaidOutside(useBalances(), season);
  return (
    <Screen title="Owed from other seasons" subtitle={`Outside ${formatSeasonRange(season)}`}>
      <UnpaidGames unpaid={unpaid} />
    </Screen>
  );
}

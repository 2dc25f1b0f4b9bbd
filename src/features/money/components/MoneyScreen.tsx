import { useState } from 'react';
import { View } from 'react-native';
import { isUnpaid, type GameBalance } from '@/domain/balances';
import { debtorsIn, type Debtor } from '@/domain/payers';
import { inSeason } from '@/domain/totals';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { GameRow } from '@/shared/components/game/GameRow';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Row } from '@/shared/components/ui/Row';
import { SeasonStepper } from '@/shared/components/ui/SeasonStepper';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useBalances } from '@/state/balances';
import { useCurrentSeason, useToday } from '@/state/today';
import { DebtorRow } from './DebtorRow';
import { EarningsChart } from './EarningsChart';
import { SeasonTotals } from './SeasonTotals';

type Entry = Debtor | 'seasonSection' | GameBalance;

const keyOf = (entry: Entry) =>
  typeof entry === 'string' ? entry : 'game' in entry ? `game ${entry.game.id}` : `payer ${entry.name}`;

export function MoneyScreen({ navigation }: ScreenProps<'Money'>) {
  const [season, setSeason] = useState(useCurrentSeason());
  const balances = useBalances();
  const debtors = debtorsIn(balances, useToday());
  const ofSeason = inSeason(balances, season);
  const unpaid = ofSeason.filter(isUnpaid);
  const entries: Entry[] = [...debtors, 'seasonSection', ...unpaid];

  const header = (
    <>
      <SeasonStepper season={season} onChange={setSeason} />
      <SeasonTotals balances={balances} season={season} />
      <SectionHeading title="Who owes me" note="All seasons" />
      {debtors.length === 0 && <EmptyLine text="Nobody owes you anything." />}
    </>
  );

  const seasonSection = (
    <View className="gap-3 pt-3">
      <Row
        icon="receipt-outline"
        title="Payments received"
        onPress={() => navigation.navigate('PaymentsReceived', { season: String(season) })}
      />
      <EarningsChart balances={ofSeason} season={season} />
      <SectionHeading title="Unpaid games" note="Oldest first" />
      {unpaid.length === 0 && <EmptyLine text="Nothing is outstanding in this season." />}
    </View>
  );

  return (
    <Screen title="Money">
      <List
        items={entries}
        keyOf={keyOf}
        header={header}
        renderRow={(entry) =>
          typeof entry === 'string' ? (
            seasonSection
          ) : 'game' in entry ? (
            <GameRow gameBalance={entry} />
          ) : (
            <DebtorRow debtor={entry} />
          )
        }
      />
    </Screen>
  );
}

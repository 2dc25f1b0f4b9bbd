import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { isUnpaid, type GameBalance } from '@/domain/balances';
import { payersToChase, type Payer } from '@/domain/payers';
import { inSeason, totalOutstanding, totalsOf, unpaidOutside } from '@/domain/totals';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { GameRow } from '@/shared/components/game/GameRow';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Row } from '@/shared/components/ui/Row';
import { SeasonStepper } from '@/shared/components/ui/SeasonStepper';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { useNow } from '@/shared/hooks/useNow';
import { useBalances } from '@/state/balances';
import { useCurrentSeason } from '@/state/today';
import { EarningsChart } from './EarningsChart';
import { PayerRow } from './PayerRow';
import { SeasonSteps } from './SeasonSteps';
import { SeasonTotals } from './SeasonTotals';

type Entry = Payer | GameBalance | ReactElement;

function keyOf(entry: Entry) {
  if ('key' in entry) return String(entry.key);
  return 'game' in entry ? `game ${entry.game.id}` : `payer ${entry.name}`;
}

function renderEntry(entry: Entry) {
  if ('key' in entry) return entry;
  return 'game' in entry ? <GameRow gameBalance={entry} /> : <PayerRow payer={entry} />;
}

export function MoneyScreen({ navigation }: ScreenProps<'Money'>) {
  const money = useMoney();
  const [season, setSeason] = useState(useCurrentSeason());
  const balances = useBalances();
  const payers = payersToChase(balances, useNow());
  const owing = payers.filter(({ owed }) => owed > 0);
  const onlyUnmarked = payers.filter(({ owed }) => owed === 0);
  const ofSeason = inSeason(balances, season);
  const totals = totalsOf(ofSeason);
  const unpaid = ofSeason.filter(isUnpaid);
  const owedElsewhere = totalOutstanding(unpaidOutside(balances, season));

  const header = (
    <>
      <SeasonStepper season={season} onChange={setSeason} />
      <SeasonTotals totals={totals} />
      {owedElsewhere > 0 && (
        <Row
          tone="yellow"
          title="Owed from other seasons"
          figure={money(owedElsewhere)}
          onPress={() => navigation.navigate('OtherSeasons', { season: String(season) })}
        />
      )}
      <Row
        icon="receipt-outline"
        title="Payments received"
        onPress={() => navigation.navigate('PaymentsReceived')}
      />
      <SectionHeading
        title="Who owes me"
        link={{ label: 'Paid-up payers', onPress: () => navigation.navigate('PaidUpPayers') }}
      />
      {owing.length === 0 && <EmptyLine text="Nobody owes you anything." />}
    </>
  );

  const unmarkedHeading = <SectionHeading key="unmarked" title="Not marked played" note="Not owed yet" />;
  const seasonSection = (
    <View key="season" className="gap-3 pt-3">
      <EarningsChart balances={ofSeason} season={season} />
      <SeasonSteps totals={totals} />
      <SectionHeading title="Unpaid games" note="Oldest first" />
      {unpaid.length === 0 && <EmptyLine text="Nothing is outstanding in this season." />}
    </View>
  );
  const entries: Entry[] = [
    ...owing,
    ...(onlyUnmarked.length > 0 ? [unmarkedHeading, ...onlyUnmarked] : []),
    seasonSection,
    ...unpaid,
  ];

  return (
    <Screen title="Money">
      <List items={entries} keyOf={keyOf} header={header} renderRow={renderEntry} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import type { Season } from '@/domain/season';
import { inSeason, totalOutstanding, totalsOf, unpaidOutside } from '@/domain/totals';
import { AmountTile } from '@/shared/components/ui/AmountTile';
import { Card } from '@/shared/components/ui/Card';
import { Fact } from '@/shared/components/ui/Fact';
import { Row } from '@/shared/components/ui/Row';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';

export function SeasonTotals({ balances, season }: { balances: GameBalance[]; season: Season }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { earned, paid, outstanding, upcoming, overpaid, paidAhead, owedAhead } = totalsOf(
    inSeason(balances, season),
  );
  const owedElsewhere = totalOutstanding(unpaidOutside(balances, season));
  const ifAny = (cents: number) => (cents > 0 ? money(cents) : undefined);

  return (
    <>
      <View className="flex-row gap-3">
        <AmountTile label="Earned" icon="trending-up-outline" cents={earned} testID="money-earned" />
        <AmountTile
          label="Paid"
          icon="wallet-outline"
          cents={paid}
          tone={paid > 0 ? 'green' : 'white'}
          testID="money-paid"
        />
      </View>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="cardTitle">Outstanding</Text>
          <Text
            testID="money-outstanding"
            variant="pageTitle"
            tone={outstanding > 0 ? 'yellow' : 'white'}
            tabular
          >
            {money(outstanding)}
          </Text>
        </View>
        {outstanding !== earned - paid && (
          <View className="gap-1 border-t border-raised pt-3">
            <Fact name="Earned minus paid" value={money(earned - paid)} />
            <Fact name="+ Overpaid" value={ifAny(overpaid)} tone="cyan" />
            <Fact name="+ Paid ahead of the game" value={ifAny(paidAhead)} />
            <Fact name="+ Still due on those games" value={ifAny(owedAhead)} />
          </View>
        )}
        <Fact name="Upcoming fees, not owed yet" value={ifAny(upcoming)} tone="muted" />
      </Card>
      {owedElsewhere > 0 && (
        <Row
          tone="yellow"
          title="Owed from other seasons"
          figure={money(owedElsewhere)}
          onPress={() => navigation.navigate('OtherSeasons', { season: String(season) })}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { costsOf } from '@/domain/costs';
import type { Expense, Trip } from '@/domain/records';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { AmountTile } from '@/shared/components/ui/AmountTile';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { Fact } from '@/shared/components/ui/Fact';
import { Rise } from '@/shared/components/ui/Rise';
import { SeasonStepper } from '@/shared/components/ui/SeasonStepper';
import type { ScreenProps } from '@/shared/config/routes';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatMiles } from '@/shared/utils/formatMiles';
import { useRecords } from '@/state/recordsStore';
import { useCostsSeason } from '../hooks/useCostsSeason';
import { ExpenseRow, TripRow } from './CostRows';

export function CostsScreen({ navigation }: ScreenProps<'Costs'>) {
  const money = useMoney();
  const [season, setSeason] = useCostsSeason();
  const [shown, setShown] = useState<'trips' | 'expenses'>('trips');
  const costs = costsOf(
    useRecords(({ mileage }) => mileage),
    useRecords(({ expenses }) => expenses),
    season,
  );

  // The list switches first, so the new entry is in view on coming back.
  function add(list: typeof shown) {
    setShown(list);
    navigation.navigate(list === 'trips' ? 'TripEditor' : 'ExpenseEditor');
  }

  const header = (
    <>
      <SeasonStepper season={season} onChange={setSeason} />
      <Rise className="flex-row gap-3">
        <AmountTile
          label={formatMiles(costs.miles)}
          icon="car-outline"
          cents={costs.mileageValue}
          testID="costs-mileage"
        />
        <AmountTile label="Spent" icon="receipt-outline" cents={costs.spent} testID="costs-spent" />
      </Rise>
      <Rise order={1}>
        <Card>
          <Fact name="Season total" value={money(costs.total)} tone="lime" />
        </Card>
      </Rise>
      <ChipRow>
        <Chip label="Mileage" chosen={shown === 'trips'} onPress={() => setShown('trips')} />
        <Chip label="Expenses" chosen={shown === 'expenses'} onPress={() => setShown('expenses')} />
      </ChipRow>
    </>
  );
  const footer = (
    <>
      <Button grow variant="secondary" label="Add expense" onPress={() => add('expenses')} />
      <Button grow label="Add mileage" onPress={() => add('trips')} />
    </>
  );

  return (
    <Screen title="Mileage & Expenses" footer={footer}>
      <List<Trip | Expense>
        items={costs[shown]}
        keyOf={({ id }) => id}
        renderRow={(entry) => ('miles' in entry ? <TripRow trip={entry} /> : <ExpenseRow expense={entry} />)}
        header={header}
        empty={<EmptyLine text={`No ${shown} this season. Add one below.`} />}
      />
    </Screen>
  );
}

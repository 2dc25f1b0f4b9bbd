import { payerLabel, unpaidGamesOf } from '@/domain/payers';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import type { ScreenProps } from '@/shared/config/routes';
import { useBalances } from '@/state/balances';
import { UnpaidGames } from './UnpaidGames';

export function PayerScreen({ navigation, route }: ScreenProps<'Payer'>) {
  const { payer } = route.params;
  const unpaid = unpaidGamesOf(useBalances(), payer);
  const record = (
    <Button
      grow
      icon="cash-outline"
      label="Record payment"
      onPress={() => navigation.navigate('RecordPayment', { payer })}
    />
  );
  return (
    <Screen
      title={payerLabel(payer)}
      subtitle="Unpaid games, all seasons"
      footer={unpaid.length > 0 ? record : undefined}
    >
      <UnpaidGames unpaid={unpaid} />
    </Screen>
  );
}

import { payersIn } from '@/domain/payers';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { useNow } from '@/shared/hooks/useNow';
import { useBalances } from '@/state/balances';
import { PayerRow } from './PayerRow';

export function PaidUpPayersScreen() {
  const payers = payersIn(useBalances(), useNow()).filter(
    ({ owed, unmarkedDue }) => owed + unmarkedDue === 0,
  );
  return (
    <Screen title="Paid-up payers" subtitle="All seasons">
      <List
        items={payers}
        keyOf={({ name }) => `payer ${name}`}
        renderRow={(payer) => <PayerRow payer={payer} />}
        empty={
          <EmptyState
            icon="people-outline"
            title="Nobody is paid up"
            advice="Payers who owe you nothing appear here."
          />
        }
      />
    </Screen>
  );
}

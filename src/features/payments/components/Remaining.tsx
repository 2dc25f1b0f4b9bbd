import { View } from 'react-native';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';

/** `nothingDue` keeps a zero grey: nothing was owed, so nothing has been paid off. */
export function Remaining({ balance, nothingDue }: { balance: number; nothingDue: boolean }) {
  const money = useMoney();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text tone="muted">Remaining balance</Text>
      <Text
        testID="remaining-balance"
        aria-live="polite"
        variant="pageTitle"
        tone={balance > 0 ? 'yellow' : nothingDue ? 'muted' : 'green'}
        tabular
      >
        {money(balance)}
      </Text>
    </View>
  );
}

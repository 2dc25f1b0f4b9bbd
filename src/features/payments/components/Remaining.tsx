import { View } from 'react-native';
import { Notice } from '@/shared/components/feedback/Notice';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';

export function Remaining({ balance, over }: { balance: number; over: number }) {
  const money = useMoney();
  return (
    <>
      {over > 0 && (
        <Notice kind="warning" message={`This overpays by ${money(over)}. You can still save it.`} />
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone="muted">Remaining balance</Text>
        <Text
          testID="remaining-balance"
          aria-live="polite"
          variant="pageTitle"
          tone={balance > 0 ? 'yellow' : 'green'}
          tabular
        >
          {money(balance)}
        </Text>
      </View>
    </>
  );
}

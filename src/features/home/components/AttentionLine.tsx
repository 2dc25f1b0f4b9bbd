import { useNavigation } from '@react-navigation/native';
import { gapsIn } from '@/domain/agenda';
import { pluralize } from '@/domain/wording';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useBalances } from '@/state/balances';
import { useToday } from '@/state/today';

export function AttentionLine() {
  const navigation = useNavigation();
  const count = gapsIn(useBalances(), useToday()).length;
  if (count === 0) return null;
  return (
    <Tappable
      role="button"
      onPress={() => navigation.navigate('NeedsAttention')}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-yellow/10 pl-4 pr-3 active:opacity-80"
    >
      <Icon name="alert-circle-outline" tone="yellow" />
      <Text variant="strong" tone="yellow" className="flex-1">
        Needs attention
      </Text>
      <Text variant="label" tone="yellow">
        {pluralize(count, 'game')}
      </Text>
      <Icon name="chevron-forward" size={16} tone="yellow" />
    </Tappable>
  );
}

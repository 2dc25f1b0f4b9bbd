import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import type { Tone } from '../../styles/theme';
import { Text } from './Text';

interface Props {
  name: string;
  cents: number;
  /** For an amount above zero. */
  tone: Tone;
  testID?: string;
}

/** A card's key figure beside its name. */
export function Total({ name, cents, tone, testID }: Props) {
  const money = useMoney();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="cardTitle">{name}</Text>
      <Text testID={testID} variant="pageTitle" tone={cents > 0 ? tone : 'white'} tabular>
        {money(cents)}
      </Text>
    </View>
  );
}

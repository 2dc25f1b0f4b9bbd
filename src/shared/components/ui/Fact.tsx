import { View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { Text } from './Text';

/** A name and its value on one line. Shows nothing when the value is empty. */
export function Fact({ name, value, tone }: { name: string; value: string | undefined; tone?: Tone }) {
  if (!value) return null;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text tone="muted">{name}</Text>
      <Text variant="rowTitle" tone={tone} tabular className="ml-auto max-w-full">
        {value}
      </Text>
    </View>
  );
}

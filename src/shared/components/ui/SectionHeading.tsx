import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  note?: string;
  link?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, note, link }: Props) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {!!note && (
        <Text variant="label" tone="muted">
          {note}
        </Text>
      )}
      {link && <Button variant="link" {...link} />}
    </View>
  );
}

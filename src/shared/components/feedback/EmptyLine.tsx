import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** The empty state of a section inside a screen. */
export function EmptyLine({ text }: { text: string }) {
  return (
    <Card>
      <Text tone="muted" className="text-center">
        {text}
      </Text>
    </Card>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../layout/Sheet';
import { useSheet } from '../layout/useSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Something is lost by confirming. */
  destructive?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
  /** Other ways on, each of which closes the sheet first. */
  alternatives?: { label: string; onPress: () => void }[];
  onClosed: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, disabled, children } = props;
  const sheet = useSheet(props.onClosed);
  return (
    <Sheet
      control={sheet}
      title={title}
      icon="warning-outline"
      tone={destructive ? 'red' : 'yellow'}
      footer={
        <View className="flex-row gap-3">
          <Button grow variant="secondary" label={cancelLabel} onPress={sheet.close} />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            disabled={disabled}
            onPress={() => sheet.close(props.onConfirm)}
          />
        </View>
      }
    >
      <Text tone="muted">{message}</Text>
      {props.alternatives?.map(({ label, onPress }, index) => (
        <Button key={index} variant="secondary" label={label} onPress={() => sheet.close(onPress)} />
      ))}
      {children}
    </Sheet>
  );
}

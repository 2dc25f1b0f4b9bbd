import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  title: string;
  advice?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: Props) {
  return (
    <View className="items-center gap-2 rounded-2xl border border-raised bg-card p-6">
      <View className="mb-2 h-[76px] w-[76px] items-center justify-center rounded-full border border-raised bg-page">
        <Icon name={icon} size={36} tone="lime" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {!!advice && (
        <Text tone="muted" className="text-center">
          {advice}
        </Text>
      )}
      {children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A phone calls a toggled button selected; in a browser it must be pressed. */
export const chosenState = (chosen: boolean) =>
  Platform.OS === 'web' ? { 'aria-pressed': chosen } : { 'aria-selected': chosen };

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  icon?: ReactNode;
}

export function Chip({ label, chosen, onPress, icon }: Props) {
  return (
    <Tappable
      toggles
      role="button"
      {...chosenState(chosen)}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-3.5 active:opacity-80 ${
        chosen ? 'border-lime bg-lime' : 'border-edge/40 bg-card'
      }`}
    >
      {icon}
      <Text variant="label" tone={chosen ? 'page' : 'muted'} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}

export function ChipRow({ scrolls, children }: { scrolls?: boolean; children: ReactNode }) {
  if (!scrolls) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

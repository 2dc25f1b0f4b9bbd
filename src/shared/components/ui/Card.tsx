import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Card({ children }: { children: ReactNode }) {
  return <View className="gap-3 rounded-xl bg-card p-4">{children}</View>;
}

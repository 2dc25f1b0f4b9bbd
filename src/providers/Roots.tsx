import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastLifetime } from '@/shared/components/feedback/Toasts';
import { TapShield } from '@/shared/components/ui/TapShield';
import { device } from '@/shared/config/device';
import { MoneyContext } from '@/shared/hooks/useMoney';
import { COLUMN_WIDTH } from '@/shared/styles/theme';
import { moneyFormat } from '@/shared/utils/moneyFormat';
import { useSettings } from '@/state/recordsStore';
import { GestureRoot } from './GestureRoot';

function Column({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const { currency } = useSettings();
  return (
    <MoneyContext value={moneyFormat(device.locale, currency)}>
      <View
        role="main"
        className="w-full flex-1 self-center bg-page"
        style={{ maxWidth: COLUMN_WIDTH, paddingTop: top }}
      >
        {children}
      </View>
    </MoneyContext>
  );
}

export function Roots({ children }: { children: ReactNode }) {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <Column>{children}</Column>
        <TapShield />
        <ToastLifetime slot="notice" />
        <ToastLifetime slot="offer" />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

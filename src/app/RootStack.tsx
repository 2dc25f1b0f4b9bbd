import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CostsScreen, ExpenseEditorScreen, TripEditorScreen } from '@/features/costs';
import { CrewDetailScreen, CrewEditorScreen, CrewScreen } from '@/features/crew';
import { ExportScreen } from '@/features/export';
import { GameDetailScreen, GameEditorScreen, GamesScreen } from '@/features/games';
import { HomeScreen, NeedsAttentionScreen } from '@/features/home';
import { ImportScreen } from '@/features/import';
import { MoneyScreen, OtherSeasonsScreen, PaidUpPayersScreen, PayerScreen } from '@/features/money';
import { OnboardingScreen } from '@/features/onboarding';
import { PaymentsReceivedScreen, ReceiptDetailScreen, RecordPaymentScreen } from '@/features/payments';
import { PerformanceScreen, ReviewDetailScreen, ReviewEditorScreen } from '@/features/reviews';
import { SettingsScreen } from '@/features/settings';
import { PaywallScreen } from '@/features/subscription';
import { inCurrentZone } from '@/providers/inCurrentZone';
import type { Routes } from '@/shared/config/routes';
import { useLessMotion } from '@/shared/hooks/useLessMotion';
import { colors } from '@/shared/styles/theme';
import { useRecords } from '@/state/recordsStore';
import { linking } from './linking';

const Stack = createNativeStackNavigator<Routes>();
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.lime },
};
const DOCUMENT_TITLE = { formatter: () => 'Officiating' };

/** With `getComponent`, a screen's modules run when it is first opened, not at launch. */
export function RootStack() {
  const onboarded = useRecords(({ settings }) => settings !== null);
  const animation = useLessMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={inCurrentZone}>
        {onboarded ? (
          <>
            <Stack.Screen name="Home" getComponent={() => HomeScreen} />
            <Stack.Screen name="NeedsAttention" getComponent={() => NeedsAttentionScreen} />
            <Stack.Screen name="Games" getComponent={() => GamesScreen} />
            <Stack.Screen name="GameDetail" getComponent={() => GameDetailScreen} />
            <Stack.Screen name="GameEditor" getComponent={() => GameEditorScreen} />
            <Stack.Screen name="Money" getComponent={() => MoneyScreen} />
            <Stack.Screen name="OtherSeasons" getComponent={() => OtherSeasonsScreen} />
            <Stack.Screen name="Payer" getComponent={() => PayerScreen} />
            <Stack.Screen name="PaidUpPayers" getComponent={() => PaidUpPayersScreen} />
            <Stack.Screen name="RecordPayment" getComponent={() => RecordPaymentScreen} />
            <Stack.Screen name="PaymentsReceived" getComponent={() => PaymentsReceivedScreen} />
            <Stack.Screen name="ReceiptDetail" getComponent={() => ReceiptDetailScreen} />
            <Stack.Screen name="Costs" getComponent={() => CostsScreen} />
            <Stack.Screen name="TripEditor" getComponent={() => TripEditorScreen} />
            <Stack.Screen name="ExpenseEditor" getComponent={() => ExpenseEditorScreen} />
            <Stack.Screen name="Performance" getComponent={() => PerformanceScreen} />
            <Stack.Screen name="ReviewDetail" getComponent={() => ReviewDetailScreen} />
            <Stack.Screen name="ReviewEditor" getComponent={() => ReviewEditorScreen} />
            <Stack.Screen name="Crew" getComponent={() => CrewScreen} />
            <Stack.Screen name="CrewDetail" getComponent={() => CrewDetailScreen} />
            <Stack.Screen name="CrewEditor" getComponent={() => CrewEditorScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="Export" getComponent={() => ExportScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

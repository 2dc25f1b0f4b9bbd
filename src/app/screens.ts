import { chartLibrary } from '@/shared/components/charts/chartLibrary';

export { GameDetailScreen, GameEditorScreen, GamesScreen } from '@/features/games';
export { MoneyScreen, OtherSeasonsScreen, PayerScreen } from '@/features/money';
export { OnboardingScreen } from '@/features/onboarding';
export { CheckDetailScreen, PaymentsReceivedScreen, RecordPaymentScreen } from '@/features/payments';
export { RecoveryScreen } from '@/features/recovery';
export { SettingsScreen } from '@/features/settings';
export { PaywallScreen, refreshEntitlement } from '@/features/subscription';

export const heavyParts = () => [chartLibrary];

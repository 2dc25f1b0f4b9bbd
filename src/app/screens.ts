import { phoneLibrary } from '@/features/crew';
import { importReaders } from '@/features/import';
import { chartLibrary } from '@/shared/components/charts/chartLibrary';

export { CostsScreen, ExpenseEditorScreen, TripEditorScreen } from '@/features/costs';
export { CrewDetailScreen, CrewEditorScreen, CrewScreen } from '@/features/crew';
export { ExportScreen } from '@/features/export';
export { GameDetailScreen, GameEditorScreen, GamesScreen } from '@/features/games';
export { ImportScreen } from '@/features/import';
export { MoneyScreen, OtherSeasonsScreen, PayerScreen } from '@/features/money';
export { OnboardingScreen } from '@/features/onboarding';
export { CheckDetailScreen, PaymentsReceivedScreen, RecordPaymentScreen } from '@/features/payments';
export { RecoveryScreen } from '@/features/recovery';
export { PerformanceScreen, ReviewDetailScreen, ReviewEditorScreen } from '@/features/reviews';
export { SettingsScreen } from '@/features/settings';
export { PaywallScreen, refreshEntitlement } from '@/features/subscription';

export const heavyParts = () => [chartLibrary, phoneLibrary, importReaders];

import { Platform } from 'react-native';
import { phoneLibrary } from '@/features/crew';
import { importSteps } from '@/features/import';
import { refreshEntitlement } from '@/features/subscription';
import { chartLibrary } from '@/shared/components/charts/chartLibrary';
import { tryLoading } from '@/shared/utils/onDemand';
import { keepSafetyCopy } from '@/state/persistence/storage';

/** The start-up jobs that can wait until the first screen is drawn. */
export function afterLaunch() {
  void keepSafetyCopy('daily');
  void refreshEntitlement();
  // Fetched ahead in a browser, so that a lost connection breaks nothing.
  if (Platform.OS === 'web') [chartLibrary, phoneLibrary, importSteps].forEach(tryLoading);
}

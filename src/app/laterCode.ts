import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { onDemand, tryLoading } from '@/shared/utils/onDemand';
import { keepSafetyCopy } from '@/state/persistence/session';

/** Everything but Home, behind one boundary: with one per screen, Metro would load what they share first. */
export const laterCode = onDemand(() => import('./screens'));

const SETTLE_MS = 500;

async function workAfterLaunch() {
  keepSafetyCopy();
  const code = await laterCode.load();
  // Fetched ahead in a browser, so that a lost connection breaks nothing.
  if (Platform.OS === 'web') code.heavyParts().forEach(tryLoading);
  await code.refreshEntitlement();
}

export function useWorkAfterLaunch() {
  useEffect(() => {
    const run = () => tryLoading({ load: workAfterLaunch });
    const timer = setTimeout(run, SETTLE_MS);
    // A phone keeps an app alive for days, so coming back to it counts as a launch.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}

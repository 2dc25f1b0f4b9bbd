import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { MINUTE_MS } from '@/domain/calendar';
import { ICON_FONT } from '@/shared/components/ui/Icon';
import { askBeforeLeaving } from '@/state/persistence/host';
import {
  hasUnsavedChanges,
  keepSafetyCopy,
  openRecords,
  saveNow,
  useStorageStatus,
} from '@/state/persistence/storage';
import { refreshToday } from '@/state/today';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...ICON_FONT };

void preventAutoHideAsync();

const SETTLE_MS = 500;

function followAppState(afterLaunch: () => void) {
  const clock = setInterval(refreshToday, MINUTE_MS);
  const stopAsking = askBeforeLeaving(hasUnsavedChanges);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') return void saveNow().then(() => keepSafetyCopy('now'));
    if (state !== 'active') return void saveNow();
    // A phone keeps an app alive for days, so coming back to it counts as a launch.
    refreshToday();
    if (useStorageStatus.getState().phase === 'open') afterLaunch();
  });
  return () => {
    clearInterval(clock);
    stopAsking();
    subscription.remove();
  };
}

/** Loads the fonts and the records side by side. True once there is something to show. */
export function useLaunch(afterLaunch: () => void): boolean {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const phase = useStorageStatus((status) => status.phase);
  // A browser swaps a font in when it arrives; a phone must have it first.
  const ready = phase !== 'loading' && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => {
    refreshToday();
    // Android can mount the app again in a running process, where a reload would drop unsaved changes.
    if (useStorageStatus.getState().phase === 'loading') void openRecords();
    return followAppState(afterLaunch);
  }, [afterLaunch]);

  useEffect(() => {
    if (phase !== 'open') return;
    const timer = setTimeout(afterLaunch, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [phase, afterLaunch]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}

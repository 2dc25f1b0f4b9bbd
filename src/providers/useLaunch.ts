import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { MINUTE_MS } from '@/domain/calendar';
import { keepSafetyCopy, openRecords, saveNow, useSession } from '@/state/persistence/session';
import { refreshToday } from '@/state/today';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

void preventAutoHideAsync();

function followAppState() {
  const clock = setInterval(refreshToday, MINUTE_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshToday();
    else void saveNow().then(keepSafetyCopy);
  });
  return () => {
    clearInterval(clock);
    subscription.remove();
  };
}

/** Loads the fonts and the records side by side. True once there is something to show. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const loading = useSession(({ phase }) => phase === 'loading');
  // A browser swaps a font in when it arrives; a phone must have it first.
  const ready = !loading && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => {
    refreshToday();
    // Android can mount the app again in a running process, where a reload would drop unsaved changes.
    if (useSession.getState().phase === 'loading') void openRecords();
    return followAppState();
  }, []);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}

import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { HomeScreen, NeedsAttentionScreen } from '@/features/home';
import { WhenLoaded } from '@/shared/components/feedback/WhenLoaded';
import type { Routes, ScreenProps } from '@/shared/config/routes';
import { useLessMotion } from '@/shared/hooks/useLessMotion';
import { colors } from '@/shared/styles/theme';
import { useRecords } from '@/state/recordsStore';
import { laterCode, useWorkAfterLaunch } from './laterCode';
import { linking } from './linking';
import { LATER_ROUTES, type LaterRoute } from './routeNames';

const Stack = createNativeStackNavigator<Routes>();
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.lime },
};
const DOCUMENT_TITLE = { formatter: () => 'Officiating' };

function LaterScreen(props: ScreenProps<LaterRoute | 'Onboarding'>) {
  return (
    <WhenLoaded part={laterCode}>
      {(code) => {
        // The navigator pairs each route with its own parameters, which one shared component cannot express.
        const Screen = code[`${props.route.name}Screen`] as ComponentType<typeof props>;
        return <Screen {...props} />;
      }}
    </WhenLoaded>
  );
}

export function RootStack() {
  const onboarded = useRecords(({ settings }) => settings !== null);
  const animation = useLessMotion() ? 'none' : 'default';
  useWorkAfterLaunch();
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {onboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
            {LATER_ROUTES.map((name) => (
              <Stack.Screen key={name} name={name} component={LaterScreen} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={LaterScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

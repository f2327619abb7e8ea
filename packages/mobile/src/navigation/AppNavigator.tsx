// One stack: Setup until it is finished, then Home with Settings above it.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useCore } from '../context/CoreContext';
import { useTheme } from '../context/ThemeContext';
import { useField } from '../hooks/useObservable';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { HomeScreen } from '../screens/home';
import { SettingsScreen, SoundTestScreen } from '../screens/settings';
import { SetupScreen } from '../screens/setup';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

export function AppNavigator() {
  const isSetUp = useField(useCore().onboarding, 'onboardingDone');
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        {isSetUp ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SoundTest" component={SoundTestScreen} />
          </>
        ) : (
          <Stack.Screen
            name="Setup"
            component={SetupScreen}
            getId={({ params }) => params.page}
            initialParams={{ page: 'welcome' }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

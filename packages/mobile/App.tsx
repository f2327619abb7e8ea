// The app: its providers around its screens, on the services that it is handed.
import type { Core } from '@forefeel/shared';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CoreProvider } from './src/context/CoreContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashBoundary } from './src/screens/crash';
import type { AppServices } from './src/services/types';

interface AppProps {
  services: AppServices;
  /** Enlarges text beyond the system's own setting. */
  textScale?: number;
  /** Lets the caller watch the core. It must keep its identity. */
  onLaunch?: (core: Core) => void;
}

export default function App({ services, textScale = 1, onLaunch }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider textScale={textScale}>
          <CoreProvider services={services} onLaunch={onLaunch}>
            <CrashBoundary>
              <AppNavigator />
            </CrashBoundary>
          </CoreProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

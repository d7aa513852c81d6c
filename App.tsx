import {useEffect, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Themed} from '@components/templates';
import {DARK_THEME, LIGHT_THEME} from '@constants/theme';
import {RootStack} from '@navigation/RootStack';
import {Launch} from '@screens/Launch';
import {ServicesContext, type Services} from '@services/services';
import {storeFor} from '@store/storeFor';

export function App({services}: {services: Services}): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  useEffect(() => storeFor(services).start(), [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Themed theme={theme}>
            <Launch>
              <RootStack />
            </Launch>
          </Themed>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState, type ReactNode} from 'react';
import {useTheme} from '@hooks/useTheme';
import {Celebration} from '@screens/Celebration';
import {ItemDetail} from '@screens/ItemDetail';
import {EditItem} from '@screens/ItemForm';
import {Licences} from '@screens/Licences';
import {Onboarding} from '@screens/Onboarding';
import {Paywall} from '@screens/Paywall';
import {Privacy} from '@screens/Privacy';
import {Rescues} from '@screens/Rescues';
import {Site} from '@screens/Site';
import {useAppState} from '@store/useStore';
import {AddStack} from '../AddStack';
import {MainTabs} from '../MainTabs';
import {EVERY_SCREEN, MODAL, navigationThemeOf, RISING} from './options';
import type {RootRoutes} from './routes';
import {useReminderTaps} from './useReminderTaps';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootStack(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  const isOnboarded = useAppState(state => state.settings.onboarded);
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);
  useReminderTaps(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={EVERY_SCREEN}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Add" component={AddStack} options={MODAL} />
            <Stack.Screen name="ItemDetail" component={ItemDetail} />
            <Stack.Screen
              name="EditItem"
              component={EditItem}
              options={MODAL}
            />
            <Stack.Screen
              name="Celebration"
              component={Celebration}
              options={RISING}
            />
            <Stack.Screen name="Rescues" component={Rescues} />
            <Stack.Screen name="Paywall" component={Paywall} options={RISING} />
            <Stack.Screen name="Site" component={Site} options={MODAL} />
            <Stack.Screen name="Privacy" component={Privacy} />
            <Stack.Screen name="Licences" component={Licences} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={Onboarding} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

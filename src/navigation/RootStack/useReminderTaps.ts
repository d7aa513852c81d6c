import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {isActive} from '@domain/items/item';
import {useServices} from '@services/services';
import {storeFor} from '@store/storeFor';
import type {RootRoutes} from './routes';

// A tap opens on top of these, so that nothing typed in them is lost.
const KEPT_OPEN: string[] = [
  'Add',
  'EditItem',
  'Site',
  'Onboarding',
] satisfies (keyof RootRoutes)[];

/** Opens the ticket of a tapped reminder, or the Ledger if the ticket is gone. */
export function useReminderTaps(
  navigation: NavigationContainerRef<RootRoutes>,
  isReady: boolean,
): void {
  const services = useServices();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    return services.reminders.onTap(itemId => {
      if (
        !navigation
          .getRootState()
          ?.routes.some(({name}) => KEPT_OPEN.includes(name))
      ) {
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Ledger'}));
      }
      const item = storeFor(services)
        .state.getState()
        .items.get(itemId ?? '');
      if (item && isActive(item, services.clock.today())) {
        navigation.navigate('ItemDetail', {itemId: item.id});
      }
    });
  }, [navigation, isReady, services]);
}

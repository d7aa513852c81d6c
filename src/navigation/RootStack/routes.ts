import type {NavigatorScreenParams} from '@react-navigation/native';
import type {CelebrationParams} from '@screens/Celebration';
import type {AddRoutes} from '../AddStack/routes';
import type {TabRoutes} from '../MainTabs/routes';

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Add: NavigatorScreenParams<AddRoutes>;
  ItemDetail: {itemId: string};
  EditItem: {itemId: string};
  Celebration: CelebrationParams;
  Rescues: undefined;
  Paywall: undefined;
  Site: {url: string};
  Privacy: undefined;
  Licences: undefined;
};

// This is how screens get typed routes without importing a navigator.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {IconName} from '@components/atoms';
import type {TabRoutes} from './routes';

export const EVERY_TAB: BottomTabNavigationOptions = {headerShown: false};

export const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Ledger: 'ticket-confirmation-outline',
  Unclaimed: 'bank-outline',
  Settings: 'cog-outline',
};

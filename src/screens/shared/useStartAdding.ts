import {selectCanAdd} from '@store/selectors';
import {useAppState} from '@store/useStore';
import {useAppNavigation, type Routes} from './useAppNavigation';

/** Opens a screen of the add stack, or the Paywall when the free places are taken. */
export function useStartAdding(): (target: Routes['Add']) => void {
  const navigation = useAppNavigation();
  const canAdd = useAppState(selectCanAdd);
  return target =>
    canAdd
      ? navigation.navigate('Add', target)
      : navigation.navigate('Paywall');
}

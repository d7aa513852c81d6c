import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';
import {ChooseKind} from '@screens/ChooseKind';
import {NewItem} from '@screens/ItemForm';
import {PasteEmail} from '@screens/PasteEmail';
import {EVERY_SCREEN} from '../RootStack/options';
import type {AddRoutes} from './routes';

const Stack = createNativeStackNavigator<AddRoutes>();

export function AddStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={EVERY_SCREEN}>
      <Stack.Screen name="ChooseKind" component={ChooseKind} />
      <Stack.Screen name="PasteEmail" component={PasteEmail} />
      <Stack.Screen name="NewItem" component={NewItem} />
    </Stack.Navigator>
  );
}

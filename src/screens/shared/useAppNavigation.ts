import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

type AppNavigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = (): AppNavigation =>
  useNavigation<AppNavigation>();

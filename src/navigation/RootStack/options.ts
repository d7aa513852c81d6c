import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {Theme} from '@constants/theme';

export const EVERY_SCREEN: NativeStackNavigationOptions = {headerShown: false};

export const MODAL: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

export const RISING: NativeStackNavigationOptions = {
  animation: 'fade_from_bottom',
};

export const navigationThemeOf = ({
  isDark,
  colors,
}: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {...DefaultTheme.colors, background: colors.background},
});

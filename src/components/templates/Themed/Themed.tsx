import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import type {Theme} from '@constants/theme';
import {ThemeContext} from '@hooks/useTheme';

/** Gives its content a theme, and the status bar that goes with it. */
export function Themed({
  theme,
  children,
}: PropsWithChildren<{theme: Theme}>): ReactNode {
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

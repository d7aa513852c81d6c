import type {ReactNode} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  LARGE_TYPE_GROWTH,
  TYPE,
  type ColorRole,
  type TypePreset,
} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

export interface TextProps extends NativeTextProps {
  preset?: TypePreset;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  preset = 'body',
  color = 'text',
  align = 'left',
  style,
  ...props
}: TextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        preset === 'display' ? LARGE_TYPE_GROWTH : undefined
      }
      {...props}
      style={[presets[preset], {color: colors[color], textAlign: align}, style]}
    />
  );
}

const presets = StyleSheet.create(TYPE);

import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {layout, TOUCH_TARGET} from '@constants/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. Required, so that no control goes without a name. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Tappable({
  label,
  onPress,
  style,
  disabled,
  ...props
}: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && layout.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  disabled: {opacity: 0.4},
});

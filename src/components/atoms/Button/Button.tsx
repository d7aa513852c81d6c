import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {layout, RADIUS, type ColorRole} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Tappable} from '../Tappable';

export type ButtonLook =
  'main' | 'outline' | 'plain' | 'danger' | 'plainDanger';

const LOOKS: Record<
  ButtonLook,
  {ink: ColorRole; fill?: ColorRole; edge?: ColorRole}
> = {
  main: {ink: 'onButton', fill: 'button'},
  outline: {ink: 'link', edge: 'link'},
  plain: {ink: 'text'},
  danger: {ink: 'onDanger', fill: 'danger'},
  plainDanger: {ink: 'danger'},
};

interface ButtonProps {
  label: string;
  onPress(): void;
  look?: ButtonLook;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  look = 'main',
  icon,
  style,
  ...props
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {ink, fill, edge} = LOOKS[look];
  return (
    <Tappable
      {...props}
      label={label}
      style={[
        styles.button,
        fill && [styles.tall, {backgroundColor: colors[fill]}],
        edge && [styles.tall, styles.edged, {borderColor: colors[edge]}],
        style,
      ]}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text preset="heading" color={ink} align="center" style={layout.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
  },
  tall: {minHeight: 54},
  edged: {borderWidth: 1},
});

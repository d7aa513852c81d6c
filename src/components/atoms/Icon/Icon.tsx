import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';
import type {ColorRole} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function Icon({name, size = 22, color = 'text'}: IconProps): ReactNode {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useTheme().colors[color]}
    />
  );
}

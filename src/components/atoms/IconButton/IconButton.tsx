import type {ReactNode} from 'react';
import {layout, type ColorRole} from '@constants/theme';
import {Icon, type IconName} from '../Icon';
import {Tappable} from '../Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({
  icon,
  size,
  color,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Tappable {...props} style={layout.centre}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

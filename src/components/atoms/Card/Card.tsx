import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, type ColorRole} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface CardProps extends ViewProps {
  fill?: ColorRole;
  radius?: keyof typeof RADIUS;
}

export function Card({
  fill = 'card',
  radius = 'card',
  style,
  ...props
}: CardProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      {...props}
      style={[
        {backgroundColor: colors[fill], borderRadius: RADIUS[radius]},
        style,
      ]}
    />
  );
}

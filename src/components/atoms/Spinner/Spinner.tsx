import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import type {ColorRole} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

export function Spinner({
  label,
  color = 'link',
}: {
  label: string;
  color?: ColorRole;
}): ReactNode {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={label}
      color={useTheme().colors[color]}
    />
  );
}

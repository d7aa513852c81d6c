import type {ReactNode} from 'react';
import {layout, type ColorRole} from '@constants/theme';
import {Text} from '../Text';
import {Tappable} from '../Tappable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  color?: ColorRole;
}

export function TextButton({
  label,
  onPress,
  color = 'link',
}: TextButtonProps): ReactNode {
  return (
    <Tappable
      label={label}
      onPress={onPress}
      style={[layout.centre, layout.shrink]}>
      <Text preset="strong" color={color}>
        {label}
      </Text>
    </Tappable>
  );
}

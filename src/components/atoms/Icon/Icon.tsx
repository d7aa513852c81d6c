import {createIconSet} from '@react-native-vector-icons/common';
import type {ReactNode} from 'react';
import type {ColorRole} from '@constants/theme';
import glyphs from '@data/glyphs.json';
import {useTheme} from '@hooks/useTheme';

// The font is the material-design-icons package's. Its table of 7,000 names stays out of the bundle.
const MaterialDesignIcons = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof glyphs;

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

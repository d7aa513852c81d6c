import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {layout} from '@constants/theme';
import kindIcons from '@data/kind-icons.json';
import type {Kind} from '@domain/items/item';
import {useTheme} from '@hooks/useTheme';

interface KindIconProps {
  kind: Kind;
  size: number;
}

export function KindIcon({
  kind,
  size,
  color,
}: KindIconProps & {color: string}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={kindIcons[kind]} fill={color} />
    </Svg>
  );
}

export function KindTile({kind, size}: KindIconProps): ReactNode {
  const {icon, tile} = useTheme().kinds[kind];
  return (
    <View
      style={[
        layout.centre,
        {
          width: size,
          height: size,
          borderRadius: size * 0.27,
          backgroundColor: tile,
        },
      ]}>
      <KindIcon kind={kind} size={Math.round(size * 0.54)} color={icon} />
    </View>
  );
}

import type {ReactNode} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useEntrance} from '@hooks/useEntrance';

const RISE = 40;

/** Slides its content up into place. */
export function Rise({style, ...props}: ViewProps): ReactNode {
  const progress = useEntrance(220);
  const motion = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.value) * RISE}],
  }));
  return <Animated.View {...props} style={[style, motion]} />;
}

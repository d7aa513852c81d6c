import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useEntrance} from '@hooks/useEntrance';
import {useTheme} from '@hooks/useTheme';

const PIECES = Array.from({length: 24}, (_, index) => index);

// Spreads any number of pieces evenly around a circle.
const GOLDEN_ANGLE = 2.39996;

function Piece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactNode {
  const {colors} = useTheme();
  const backgroundColor = [
    colors.urgentOnBrand,
    colors.calmOnBrand,
    colors.onBrand,
  ][index % 3];
  const angle = index * GOLDEN_ANGLE;
  const reach = 150 + index * 6;
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 6,
    transform: [
      {translateX: Math.cos(angle) * reach * progress.value},
      {translateY: Math.sin(angle) * reach * progress.value},
      {rotate: `${angle + progress.value * 5}rad`},
    ],
  }));
  return <Animated.View style={[styles.piece, {backgroundColor}, flight]} />;
}

export function Confetti(): ReactNode {
  const progress = useEntrance(1100);
  return PIECES.map(index => (
    <Piece key={index} index={index} progress={progress} />
  ));
}

const styles = StyleSheet.create({
  piece: {
    position: 'absolute',
    width: 14,
    height: 8,
    borderRadius: 2,
    pointerEvents: 'none',
  },
});

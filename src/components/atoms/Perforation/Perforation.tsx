import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';

interface PerforationProps {
  /** The edge of its parent that it runs along. */
  edge: 'left' | 'top';
  lineColor: string;
  /** The colour behind the ticket, which shows through the notches. */
  notchColor: string;
  notchRadius: number;
}

/** The tear line of a ticket, with a notch at each end. */
export function Perforation({
  edge,
  lineColor,
  notchColor,
  notchRadius: r,
}: PerforationProps): ReactNode {
  const isUpright = edge === 'left';
  const [x1, y1, x2, y2] = isUpright ? [r, 0, r, '100%'] : [0, r, '100%', r];
  const place = isUpright
    ? {left: -r, width: 2 * r, top: 0, bottom: 0}
    : {top: -r, height: 2 * r, left: 0, right: 0};
  return (
    <View style={[styles.overlay, place]}>
      <Svg aria-hidden width="100%" height="100%">
        <Line
          {...{x1, y1, x2, y2}}
          stroke={lineColor}
          strokeWidth={r / 5}
          strokeDasharray={[r * 0.6, r * 0.45]}
        />
        <Circle cx={x1} cy={y1} r={r} fill={notchColor} />
        <Circle cx={x2} cy={y2} r={r} fill={notchColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', pointerEvents: 'none'},
});

import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {LIME, NAVY} from '@constants/theme';
import mark from '@data/mark.json';

interface MarkProps {
  width: number;
  onLime?: boolean;
}

/** The ticket and tick. */
export function Mark({width, onLime}: MarkProps): ReactNode {
  const [ticket, tick] = onLime ? [NAVY, LIME] : [LIME, NAVY];
  return (
    <Svg
      aria-hidden
      width={width}
      height={Math.ceil((width * mark.height) / mark.width)}
      viewBox={`0 0 ${mark.width} ${mark.height}`}>
      <Path d={mark.ticket} fill={ticket} />
      <Path
        d={mark.tick}
        fill="none"
        stroke={tick}
        strokeWidth={mark.tickWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

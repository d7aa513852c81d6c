import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {TYPE, type ColorRole, type TypePreset} from '@constants/theme';
import {Text} from '../Text';

// The widths of Manrope ExtraBold's glyphs as a share of its size, rounded up.
const MARK_WIDTH = 0.34;
const DIGIT_WIDTH = 0.68;
const SIGN_WIDTH = 0.86;

/** The largest font size at which an amount fits on one line. */
export function sizeToFit(
  amount: string,
  width: number,
  largest: number,
): number {
  const marks = amount.match(/[\s.,]/g)?.length ?? 0;
  const digits = amount.match(/\p{Nd}/gu)?.length ?? 0;
  const signs = amount.replace(/\p{Cf}/gu, '').length - marks - digits;
  return Math.min(
    largest,
    Math.floor(
      width / (marks * MARK_WIDTH + digits * DIGIT_WIDTH + signs * SIGN_WIDTH),
    ),
  );
}

interface FigureProps {
  children: string;
  preset: TypePreset;
  color?: ColorRole;
}

/** A large amount, which shrinks rather than wraps or clips. */
export function Figure({children, preset, color}: FigureProps): ReactNode {
  const [width, setWidth] = useState(Infinity);
  return (
    <View
      onLayout={({nativeEvent}) =>
        setWidth(known => nativeEvent.layout.width || known)
      }>
      <Text
        preset={preset}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{fontSize: sizeToFit(children, width, TYPE[preset].fontSize)}}>
        {children}
      </Text>
    </View>
  );
}

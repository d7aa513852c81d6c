import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {layout, RADIUS, type ColorRole} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Tappable} from '../Tappable';

const LOOKS = {
  choice: {ink: 'text', fill: 'card', edge: 'inputEdge'},
  chosen: {ink: 'onButton', fill: 'button', edge: 'button'},
  found: {ink: 'text', fill: 'softAccent', edge: 'positive'},
  doubtful: {ink: 'text', fill: 'urgentFill', edge: 'urgent'},
} satisfies Record<string, Record<string, ColorRole>>;

export type ChipLook = keyof typeof LOOKS;

interface ChipProps {
  text: string;
  /** Said before the text by a screen reader. */
  name?: string;
  icon?: IconName;
  look: ChipLook;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Chip({
  text,
  name,
  icon,
  look,
  style,
  onPress,
}: ChipProps): ReactNode {
  const {colors} = useTheme();
  const {ink, fill, edge} = LOOKS[look];
  return (
    <Tappable
      label={name ? `${name}, ${text}` : text}
      accessibilityState={{selected: look === 'chosen'}}
      onPress={onPress}
      style={[
        styles.chip,
        icon ? styles.withIcon : styles.even,
        {backgroundColor: colors[fill], borderColor: colors[edge]},
        style,
      ]}>
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text
        preset={icon ? 'strong' : 'label'}
        color={ink}
        style={layout.shrink}>
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.hero,
  },
  withIcon: {gap: 6, paddingHorizontal: 13},
  even: {flexGrow: 1, paddingHorizontal: 5},
});

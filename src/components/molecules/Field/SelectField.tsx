import {useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import {Keyboard, type View} from 'react-native';
import {Icon, Text, Tappable, type IconName} from '@components/atoms';
import {layout} from '@constants/theme';
import {useReveal} from '@hooks/useReveal';
import {useTheme} from '@hooks/useTheme';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {styles} from './styles';

interface SelectFieldProps extends FieldProps {
  /** A form focuses its first field in error; this one scrolls into sight. */
  ref?: Ref<{focus(): void}>;
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a text field, and opens a list or a picker. */
export function SelectField({
  ref,
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps): ReactNode {
  const {colors} = useTheme();
  const frame = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({focus: () => reveal(frame.current)}));

  const shown = value || placeholder;
  const borderColor =
    field.error || field.isInvalid ? colors.danger : colors.inputEdge;
  return (
    <FieldFrame ref={frame} {...field}>
      <Tappable
        label={`${field.label}, ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, {backgroundColor: colors.card, borderColor}]}>
        <Text
          preset="lead"
          color={value ? 'text' : 'muted'}
          style={[layout.shrink, styles.value]}>
          {shown}
        </Text>
        <Icon name={icon} />
      </Tappable>
    </FieldFrame>
  );
}

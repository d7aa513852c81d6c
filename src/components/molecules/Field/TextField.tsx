import {useRef, useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {Icon, Text, type IconName} from '@components/atoms';
import {LARGE_TYPE_GROWTH, layout} from '@constants/theme';
import {useReveal} from '@hooks/useReveal';
import {useTheme} from '@hooks/useTheme';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {styles} from './styles';

const LONGEST_LARGE_AMOUNT = 7;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  suffix?: string;
  isAmount?: boolean;
  /** Makes a box of several lines. */
  height?: number;
}

export function TextField({
  label,
  hideLabel,
  error,
  isInvalid,
  style,
  icon,
  suffix,
  isAmount,
  height,
  ...input
}: TextFieldProps): ReactNode {
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frame = useRef<View>(null);
  const reveal = useReveal();
  const edge = isFocused ? colors.link : colors.inputEdge;

  const changeFocus = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    reveal(hasFocus ? frame.current : null);
  };

  return (
    <FieldFrame ref={frame} {...{label, hideLabel, error, style}}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          {
            backgroundColor: colors.card,
            borderColor: error || isInvalid ? colors.danger : edge,
          },
        ]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          autoComplete="off"
          inputMode={isAmount ? 'decimal' : undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={isAmount ? LARGE_TYPE_GROWTH : undefined}
          multiline={height !== undefined}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[
            styles.input,
            isAmount && [
              styles.large,
              (input.value ?? '').length > LONGEST_LARGE_AMOUNT &&
                styles.longAmount,
            ],
            height !== undefined && [styles.multiline, {height}],
            {color: colors.text},
          ]}
        />
        {suffix && (
          <Text
            color="muted"
            maxFontSizeMultiplier={LARGE_TYPE_GROWTH}
            style={[layout.shrink, styles.suffix]}>
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}

import {useCallback, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import DateTimePickerModal, {
  type ReactNativeModalDateTimePickerProps,
} from 'react-native-modal-datetime-picker';
import {strings} from '@constants/languages';
import {GUTTER, TYPE} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

type Props = ReactNativeModalDateTimePickerProps & {title: string};

/** Themes the sheet on iOS. Android's dialog has no title, and takes its colours from styles.xml. */
export function SystemPicker({title, ...picker}: Props): ReactElement {
  const {isDark, colors} = useTheme();
  const Header = useCallback(
    () => (
      <Text role="heading" style={[styles.title, {color: colors.text}]}>
        {title}
      </Text>
    ),
    [title, colors],
  );

  return (
    <DateTimePickerModal
      customHeaderIOS={Header}
      confirmTextIOS={strings.common.done}
      cancelTextIOS={strings.common.cancel}
      buttonTextColorIOS={colors.link}
      // The chosen day is written in white on this, which rules out lime.
      accentColor={isDark ? colors.calmOnBrand : colors.brand}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      modalStyleIOS={styles.sheet}
      pickerStyleIOS={styles.picker}
      {...picker}
    />
  );
}

const HOME_BAR_HEIGHT = 34;

const styles = StyleSheet.create({
  // The library clears the home bar only on the screen sizes that it knows.
  sheet: {marginBottom: HOME_BAR_HEIGHT},
  title: {
    ...TYPE.heading,
    paddingTop: GUTTER,
    paddingHorizontal: GUTTER,
    textAlign: 'center',
  },
  picker: {alignItems: 'center'},
});

import {StyleSheet} from 'react-native';
import {FONTS, RADIUS, TOUCH_TARGET, TYPE} from '@constants/theme';

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  // Padding gives way to the thicker edge, so that nothing moves.
  focused: {borderWidth: 2, paddingHorizontal: 13, paddingVertical: 0},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONTS.medium,
    fontSize: TYPE.lead.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: {
    fontFamily: FONTS.extraBold,
    fontSize: TYPE.display.fontSize,
    paddingVertical: 8,
  },
  longAmount: {fontSize: TYPE.title.fontSize, minHeight: 60},
  multiline: {fontSize: TYPE.body.fontSize, textAlignVertical: 'top'},
  suffix: {maxWidth: '40%'},
  value: {flexGrow: 1},
});

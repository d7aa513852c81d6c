import {StyleSheet} from 'react-native';
import {GUTTER, TAB_BAR_OVERLAP} from '@constants/theme';

export const pageStyles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  leave: {marginLeft: -10, marginRight: -4},
  content: {gap: 12, paddingHorizontal: GUTTER, paddingBottom: 16},
  aboveTabBar: {paddingBottom: TAB_BAR_OVERLAP + 12},
  footer: {gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12},
});

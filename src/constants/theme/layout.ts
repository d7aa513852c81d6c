import {StyleSheet} from 'react-native';

/** How far the tab bar's round corners and its "+" reach over a tab's content. */
export const TAB_BAR_OVERLAP = 48;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  /** Ends of a row, which stack when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  wrap: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  half: {flexGrow: 1, minWidth: '48%'},
  stack: {gap: 12},
  tight: {gap: 6},
  centre: {alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.65},
});

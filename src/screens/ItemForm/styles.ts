import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: 12},
  currency: {minWidth: 104},
  window: {width: 104},
  third: {minWidth: '30%'},
  deadline: {paddingHorizontal: 16, paddingVertical: 12},
});

import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const Picker = ({visible, ...props}) =>
  visible && <View testID="picker" {...props} />;

export const goBackInSite = jest.fn();

export function SiteView({ref, ...props}) {
  useImperativeHandle(ref, () => ({goBack: goBackInSite}));
  return <View testID="site" {...props} />;
}

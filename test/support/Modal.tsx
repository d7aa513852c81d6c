import {useEffect, useEffectEvent} from 'react';
import {Platform, View} from 'react-native';

/** React Native's own mock never calls onDismiss, which iOS does and Android does not. */
export default function Modal({visible, onDismiss, ...props}) {
  const tellDismissed = useEffectEvent(
    () => Platform.OS === 'ios' && onDismiss?.(),
  );
  useEffect(() => (visible ? () => tellDismissed() : undefined), [visible]);
  return visible ? <View testID="sheet" aria-modal {...props} /> : null;
}

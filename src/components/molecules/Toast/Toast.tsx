import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text, TextButton} from '@components/atoms';
import {GUTTER, layout} from '@constants/theme';
import {useCurrentToast, useShowToast} from '@hooks/useToast';

/** Each screen has its own, since iOS draws modal screens above everything else. */
export function Toast({lift}: {lift: number}): ReactNode {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }
  const {text, action} = toast;
  return (
    <Card
      role="alert"
      fill="text"
      radius="button"
      style={[
        layout.row,
        styles.toast,
        !action && styles.inert,
        {bottom: lift + 8},
      ]}>
      <Text color="background" style={[layout.fill, styles.text]}>
        {text}
      </Text>
      {action && (
        <View>
          <TextButton
            label={action.label}
            color="onButton"
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    paddingHorizontal: 16,
  },
  inert: {pointerEvents: 'none'},
  text: {paddingVertical: 14},
});

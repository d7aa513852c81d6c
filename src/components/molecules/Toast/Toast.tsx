import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text, TextButton} from '@components/atoms';
import {GUTTER, layout} from '@constants/theme';
import {useShownToasts} from '@hooks/useToast';

/** Each screen has its own, since iOS draws modal screens above everything else. */
export function Toast({lift}: {lift: number}): ReactNode {
  const toasts = useShownToasts();
  if (!useIsFocused() || toasts.length === 0) {
    return null;
  }
  return (
    <View style={[layout.tight, styles.stack, {bottom: lift + 8}]}>
      {toasts.map(({key, text, action, dismiss}) => (
        <Card
          key={key}
          role="alert"
          fill="text"
          radius="button"
          style={[layout.row, styles.toast, !action && styles.inert]}>
          <Text color="background" style={[layout.fill, styles.text]}>
            {text}
          </Text>
          {action && (
            <View>
              <TextButton
                label={action.label}
                color="onButton"
                onPress={() => {
                  dismiss();
                  action.onPress();
                }}
              />
            </View>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {paddingHorizontal: 16},
  inert: {pointerEvents: 'none'},
  text: {paddingVertical: 14},
});

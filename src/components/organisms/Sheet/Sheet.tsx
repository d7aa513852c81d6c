import {useIsFocused} from '@react-navigation/native';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Rise, Scroller, Text} from '@components/atoms';
import {strings} from '@constants/languages';
import {GUTTER, layout} from '@constants/theme';
import type {SheetControl} from '@hooks/useSheet';
import {useTheme} from '@hooks/useTheme';

export interface SheetProps extends PropsWithChildren {
  control: Pick<SheetControl, 'isOpen' | 'close' | 'onGone'>;
  title: string;
  /** Fills the screen, for a list that does its own scrolling. */
  isTall?: boolean;
  /** Stays up while its work is being saved. */
  isBusy?: boolean;
}

export function Sheet({
  control: {isOpen, close, onGone},
  title,
  isTall,
  isBusy,
  children,
}: SheetProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = useIsFocused() && isOpen;
  const dismiss = (): void => (isBusy ? undefined : close());

  useEffect(() => {
    // Only iOS has to be waited for, and Android never calls onDismiss.
    if (!isOpen && Platform.OS !== 'ios') {
      onGone();
    }
  }, [isOpen, onGone]);

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismiss}
      onDismiss={onGone}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, {backgroundColor: colors.scrim}]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
          style={[!isTall && styles.backdrop, {minHeight: insets.top + GUTTER}]}
        />
        <Rise
          onAccessibilityEscape={dismiss}
          style={[
            styles.sheet,
            isTall && layout.fill,
            {backgroundColor: colors.card, paddingBottom: insets.bottom},
          ]}>
          <View style={[layout.row, styles.header]}>
            <Text role="heading" preset="title" style={layout.fill}>
              {title}
            </Text>
            {isTall && (
              <IconButton
                icon="close"
                size={26}
                label={strings.common.close}
                onPress={dismiss}
              />
            )}
          </View>
          {isTall ? (
            children
          ) : (
            <Scroller style={[layout.stack, styles.content]}>
              {children}
            </Scroller>
          )}
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flexGrow: 1},
  sheet: {flexShrink: 1, borderTopLeftRadius: 32, borderTopRightRadius: 32},
  header: {minHeight: 64, paddingHorizontal: GUTTER, paddingTop: GUTTER},
  content: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 16},
});

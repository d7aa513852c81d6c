import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Announcement,
  Button,
  Spinner,
  Text,
  TextButton,
} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout, TOUCH_TARGET} from '@constants/theme';
import {useServices} from '@services/services';
import {usePaywall} from '../usePaywall';

export function Checkout(): ReactNode {
  const hasStore = useServices().billing !== undefined;
  const {price, retryPrice, isWaiting, message, unlock, restore} = usePaywall();

  function priceLine(): ReactNode {
    if (isWaiting) {
      return <Spinner label={strings.plus.waiting} />;
    }
    if (price?.status === 'available') {
      return (
        <Text color="muted" align="center" style={styles.price}>
          <Text preset="title">{price.text}</Text> {strings.plus.oneTime}
        </Text>
      );
    }
    return (
      <>
        <Announcement
          preset="body"
          color="text"
          align="center"
          text={hasStore ? strings.plus.noPrice : strings.plus.noStore}
        />
        {hasStore && (
          <TextButton label={strings.common.retry} onPress={retryPrice} />
        )}
      </>
    );
  }

  return (
    <>
      <Announcement
        preset="strong"
        color="urgent"
        align="center"
        text={message}
      />
      <View style={[layout.centre, styles.priceLine]}>{priceLine()}</View>
      <Button
        label={strings.plus.unlock}
        disabled={isWaiting || price?.status !== 'available'}
        onPress={unlock}
      />
      <Button
        look="plain"
        label={strings.plus.restorePurchase}
        disabled={isWaiting || !hasStore}
        onPress={restore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  priceLine: {minHeight: TOUCH_TARGET},
  price: {lineHeight: 28},
});

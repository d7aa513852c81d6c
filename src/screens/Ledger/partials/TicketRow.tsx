import {memo, useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Card, Icon, Text} from '@components/atoms';
import {Ticket} from '@components/molecules';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import type {Item} from '@domain/items/item';
import {useFormat} from '@store/useFormat';

const ACTIONS = [
  {
    name: 'rescue',
    label: strings.ledger.rescueAction,
    icon: 'check-circle',
    fill: 'accent',
    ink: 'onAccent',
  },
  {
    name: 'delete',
    label: strings.common.delete,
    icon: 'trash-can-outline',
    fill: 'danger',
    ink: 'onDanger',
  },
] as const;

const READER_ACTIONS = ACTIONS.map(({name, label}) => ({name, label}));

interface TicketRowProps {
  item: Item;
  onOpen(item: Item): void;
  onRescue(item: Item): void;
  onDelete(item: Item): void;
}

function TicketRowView({
  item,
  onOpen,
  onRescue,
  onDelete,
}: TicketRowProps): ReactNode {
  const format = useFormat();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwiped = swipedId === item.id;
  const {kind, title, merchant} = item;
  const amount = format.money(item);
  const countdown = format.countdown(item.expiresOn);

  // Buttons that were opened for one ticket must not act on the next to fill this row.
  useLayoutEffect(() => {
    if (swipedId !== null && !isSwiped) {
      swipeable.current?.close();
      swipeable.current?.reset();
      setSwipedId(null);
    }
  }, [swipedId, isSwiped]);

  const act = (name: string): void => {
    swipeable.current?.close();
    (name === 'delete' ? onDelete : onRescue)(item);
  };

  // The space is always there to be measured; the buttons only while they can be seen.
  const renderActions = (): ReactNode => (
    <View style={styles.actions}>
      {isSwiped &&
        ACTIONS.map(({name, label, icon, fill, ink}) => (
          <Pressable
            key={name}
            role="button"
            aria-label={label}
            onPress={() => act(name)}
            style={({pressed}) => [layout.fill, pressed && layout.pressed]}>
            <Card fill={fill} style={[layout.fill, layout.centre]}>
              <Icon name={icon} color={ink} />
              <Text preset="label" color={ink} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Card>
          </Pressable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.row}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedId(item.id)}
      onSwipeableWillOpen={() => setSwipedId(item.id)}
      onSwipeableClose={() => setSwipedId(null)}>
      <Pressable
        role="button"
        aria-label={[title, merchant, amount, countdown.text]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={READER_ACTIONS}
        onAccessibilityAction={({nativeEvent}) => act(nativeEvent.actionName)}
        onPress={() => onOpen(item)}
        style={({pressed}) => pressed && !isSwiped && layout.pressed}>
        <Ticket {...{kind, title, amount}} detail={merchant} stub={countdown} />
      </Pressable>
    </Swipeable>
  );
}

export const TicketRow = memo(TicketRowView);

const styles = StyleSheet.create({
  row: {marginBottom: 8},
  actions: {flexDirection: 'row', gap: 8, width: 176, paddingLeft: 8},
});

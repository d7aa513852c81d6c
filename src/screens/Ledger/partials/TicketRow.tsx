import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RowActions} from './RowActions';
import {RowContext, type RowFacts} from './rowContext';
import {RowFace} from './RowFace';

export type Closable = RefObject<SwipeableMethods | null>;

interface SwipeFrameProps {
  ref: Closable;
  isOpen: boolean;
  onToggle(isOpen: boolean): void;
}

function SwipeFrameView({ref, isOpen, onToggle}: SwipeFrameProps): ReactNode {
  // The space is always there to be measured; the buttons only while they can be seen.
  const renderActions = (): ReactNode => (
    <View style={styles.actions}>
      {isOpen && <RowActions onChosen={() => ref.current?.close()} />}
    </View>
  );

  return (
    <Swipeable
      ref={ref}
      containerStyle={styles.row}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => onToggle(true)}
      onSwipeableWillOpen={() => onToggle(true)}
      onSwipeableClose={() => onToggle(false)}>
      <RowFace />
    </Swipeable>
  );
}

const SwipeFrame = memo(SwipeFrameView);

function TicketRowView({
  onSwipe,
  ...row
}: RowFacts & {onSwipe(frame: Closable): void}): ReactNode {
  const frame = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);
  const shownId = useRef(row.item.id);

  // Buttons that were opened for one ticket must not act on the next to fill this row.
  useLayoutEffect(() => {
    if (isOpen && shownId.current !== row.item.id) {
      frame.current?.close();
      frame.current?.reset();
      setIsOpen(false);
    }
    shownId.current = row.item.id;
  }, [isOpen, row.item.id]);

  useEffect(() => {
    if (isOpen) {
      onSwipe(frame);
    }
  }, [isOpen, onSwipe]);

  // A tap on an open row only closes it, and in a browser the end of a swipe counts as a press.
  const onOpen = isOpen ? () => {} : row.onOpen;
  return (
    <RowContext value={{...row, onOpen}}>
      <SwipeFrame ref={frame} isOpen={isOpen} onToggle={setIsOpen} />
    </RowContext>
  );
}

export const TicketRow = memo(TicketRowView);

const styles = StyleSheet.create({
  row: {marginBottom: 8},
  actions: {flexDirection: 'row', gap: 8, width: 176, paddingLeft: 8},
});

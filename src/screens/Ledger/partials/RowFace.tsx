import {useContext, type ReactNode} from 'react';
import {Touchable} from 'react-native-gesture-handler';
import {Ticket} from '@components/molecules';
import {layout} from '@constants/theme';
import {useFormat} from '@store/useFormat';
import {READER_ACTIONS} from './RowActions';
import {RowContext} from './rowContext';

export function RowFace(): ReactNode {
  const format = useFormat();
  const row = useContext(RowContext);
  if (!row) {
    return null;
  }
  const {item, onOpen, onAction} = row;
  const {kind, title, merchant} = item;
  const amount = format.money(item);
  const countdown = format.countdown(item.expiresOn);

  return (
    // React Native's Pressable would also fire after a swipe. On a phone this one ignores aria-label.
    <Touchable
      accessible
      role="button"
      accessibilityLabel={[title, merchant, amount, countdown.text]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onAction(nativeEvent.actionName, item)
      }
      activeOpacity={layout.pressed.opacity}
      onPress={() => onOpen(item)}>
      <Ticket {...{kind, title, amount}} detail={merchant} stub={countdown} />
    </Touchable>
  );
}

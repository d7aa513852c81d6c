import {useContext, type ReactNode} from 'react';
import {Tappable} from '@components/atoms';
import {Ticket} from '@components/molecules';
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
    <Tappable
      label={[title, merchant, amount, countdown.text]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onAction(nativeEvent.actionName, item)
      }
      onPress={() => onOpen(item)}>
      <Ticket {...{kind, title, amount}} detail={merchant} stub={countdown} />
    </Tappable>
  );
}

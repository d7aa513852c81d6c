import type {ReactNode} from 'react';
import {ConfirmSheet} from '@components/organisms';
import {strings} from '@constants/languages';
import type {Item} from '@domain/items/item';
import {undoRescue} from '@domain/items/rescue';
import type {SheetControl} from '@hooks/useSheet';
import {useServices} from '@services/services';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';

interface UndoSheetProps {
  control: SheetControl;
  rescue: Item;
  onConfirm(): void;
}

export function UndoSheet({
  control,
  rescue,
  onConfirm,
}: UndoSheetProps): ReactNode {
  const {clock} = useServices();
  const format = useFormat();
  const items = useAppState(state => state.items);
  const [after] = undoRescue(rescue, items, format.today, clock.now()).put;

  return (
    <ConfirmSheet
      control={control}
      title={strings.rescue.undoTitle}
      body={
        after.status === 'active'
          ? strings.rescue.undoReopens(format.money(after))
          : strings.rescue.undoRemoves
      }
      confirm={{
        label: strings.rescue.undo,
        onPress: () => control.closeThen(onConfirm),
      }}
    />
  );
}

import {useCallback} from 'react';
import {strings} from '@constants/languages';
import type {Item} from '@domain/items/item';
import {useShowToast} from '@hooks/useToast';
import {useActions} from '@store/useStore';

/** Deletes a ticket and offers Undo. */
export function useDeleteItem(): (item: Item) => Promise<void> {
  const {deleteItem, undoDelete} = useActions();
  const showToast = useShowToast();

  return useCallback(
    async ({id}) => {
      const deleted = await deleteItem(id);
      if (!deleted.ok) {
        return deleted.problem === 'gone'
          ? undefined
          : showToast({text: strings.common.notSaved});
      }
      const action = {
        label: strings.common.undo,
        async onPress() {
          if (!(await undoDelete(deleted.value)).ok) {
            showToast({text: strings.common.notSaved, action});
          }
        },
      };
      return showToast({
        text: strings.ledger.deleted(deleted.value.title),
        action,
      });
    },
    [deleteItem, undoDelete, showToast],
  );
}

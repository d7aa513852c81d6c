import {useIsFocused, type StaticScreenProps} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {Button, TextButton} from '@components/atoms';
import {ConfirmSheet} from '@components/organisms';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import type {Item} from '@domain/items/item';
import {useLastKnown} from '@hooks/useLastKnown';
import {useSheet} from '@hooks/useSheet';
import {selectActiveItem} from '@store/selectors';
import {useAppState} from '@store/useStore';
import {RescueSheet} from '../shared/RescueSheet';
import {useAppNavigation} from '../shared/useAppNavigation';
import {useDeleteItem} from '../shared/useDeleteItem';
import {ItemFacts} from './partials/ItemFacts';
import {ReminderList} from './partials/ReminderList';
import {TicketFace} from './partials/TicketFace';

/** A tapped reminder can put another ticket on this screen, and no open sheet may carry over to it. */
export function ItemDetail({
  route: {params},
}: StaticScreenProps<{itemId: string}>): ReactNode {
  return <DetailOf key={params.itemId} itemId={params.itemId} />;
}

function DetailOf({itemId}: {itemId: string}): ReactNode {
  const navigation = useAppNavigation();
  const deleteItem = useDeleteItem();
  const rescueSheet = useSheet<Item>();
  const deleteSheet = useSheet();
  const activeItem = useAppState(state => selectActiveItem(state, itemId));
  const item = useLastKnown(activeItem);

  // Deleted, or closed at midnight. A rescue goes on to its card instead.
  const mustLeave = useIsFocused() && !activeItem && !rescueSheet.subject;
  useEffect(() => {
    if (mustLeave) {
      navigation.goBack();
    }
  }, [mustLeave, navigation]);

  return (
    item && (
      <Page
        body="reading"
        leave="back"
        title={item.title}
        action={
          <TextButton
            label={strings.detail.edit}
            onPress={() => navigation.navigate('EditItem', {itemId: item.id})}
          />
        }
        footer={
          <>
            <Button
              icon="check-circle"
              label={strings.detail.markRescued}
              onPress={() => rescueSheet.open(item)}
            />
            <Button
              look="plainDanger"
              label={strings.common.delete}
              onPress={() => deleteSheet.open(true)}
            />
          </>
        }>
        <TicketFace item={item} />
        <ItemFacts item={item} />
        <ReminderList item={item} />
        <RescueSheet
          control={rescueSheet}
          onRescued={rescueId =>
            navigation.replace('Celebration', {rescueId, isNew: true})
          }
        />
        <ConfirmSheet
          control={deleteSheet}
          title={strings.detail.deleteTitle}
          body={strings.detail.deleteBody}
          confirm={{
            label: strings.common.delete,
            look: 'danger',
            onPress: () => deleteSheet.closeThen(() => deleteItem(item)),
          }}
        />
      </Page>
    )
  );
}

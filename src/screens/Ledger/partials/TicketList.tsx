import {useScrollToTop} from '@react-navigation/native';
import {memo, useCallback, useEffect, useRef, type ReactNode} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {Placard} from '@components/molecules';
import {pageStyles} from '@components/templates';
import {strings} from '@constants/languages';
import {GUTTER, layout} from '@constants/theme';
import type {Item} from '@domain/items/item';
import {useAppNavigation} from '../../shared/useAppNavigation';
import {useDeleteItem} from '../../shared/useDeleteItem';
import {EmptyLedger} from './EmptyLedger';
import {LedgerBanners} from './LedgerBanners';
import {MoneyAtRisk} from './MoneyAtRisk';
import {TicketRow, type Closable} from './TicketRow';

interface TicketListProps {
  rows: readonly Item[];
  isEmpty: boolean;
  isSearching: boolean;
  /** The search that `rows` answer. */
  sought: string;
  onRescue(item: Item): void;
}

// Mounting a swipeable row is costly, so a search or a save refills those on screen.
const byPosition = (_: Item, index: number): string => String(index);

function TicketListView({
  rows,
  isEmpty,
  isSearching,
  sought,
  onRescue,
}: TicketListProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteItem = useDeleteItem();
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [sought],
  );

  const openRow = useRef<Closable>(null);
  const closeOthers = useCallback((row: Closable) => {
    if (openRow.current !== row) {
      openRow.current?.current?.close();
      openRow.current = row;
    }
  }, []);

  const openItem = useCallback(
    ({id}: Item) => navigation.navigate('ItemDetail', {itemId: id}),
    [navigation],
  );
  const act = useCallback(
    (name: string, item: Item) =>
      (name === 'delete' ? deleteItem : onRescue)(item),
    [deleteItem, onRescue],
  );
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({item}) => (
      <TicketRow
        item={item}
        onOpen={openItem}
        onAction={act}
        onSwipe={closeOthers}
      />
    ),
    [openItem, act, closeOthers],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={byPosition}
      renderItem={renderRow}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={isSearching ? 1.5 : 3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, pageStyles.aboveTabBar]}
      ListHeaderComponent={
        <View style={[layout.stack, styles.header]}>
          <MoneyAtRisk isBrief={isSearching} />
          {!isSearching && <LedgerBanners />}
        </View>
      }
      ListEmptyComponent={
        isEmpty ? (
          <EmptyLedger />
        ) : (
          <Placard
            icon="magnify"
            title={strings.ledger.noMatch}
            body={strings.ledger.searchAdvice}
          />
        )
      }
    />
  );
}

export const TicketList = memo(TicketListView);

const styles = StyleSheet.create({
  list: {paddingHorizontal: GUTTER},
  header: {marginBottom: 12},
});

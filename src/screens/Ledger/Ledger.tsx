import type {ReactNode} from 'react';
import {IconButton} from '@components/atoms';
import {SearchField} from '@components/molecules';
import {Page, pageStyles} from '@components/templates';
import {strings} from '@constants/languages';
import type {Item} from '@domain/items/item';
import {useSheet} from '@hooks/useSheet';
import {useFormat} from '@store/useFormat';
import {RescueSheet} from '../shared/RescueSheet';
import {useAppNavigation} from '../shared/useAppNavigation';
import {TicketList} from './partials/TicketList';
import {useLedger} from './useLedger';

export function Ledger(): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {rows, isEmpty, sought, query, setQuery} = useLedger();
  const rescueSheet = useSheet<Item>();
  const isSearching = query !== null;

  return (
    <Page
      isTab
      body="fixed"
      title={strings.tabs.Ledger}
      subtitle={format.day(format.today, 'heading')}
      action={
        !isEmpty && (
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            size={28}
            label={
              isSearching ? strings.ledger.closeSearch : strings.ledger.search
            }
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )
      }>
      {isSearching && (
        <SearchField
          autoFocus
          label={strings.ledger.search}
          placeholder={strings.ledger.searchHint}
          value={query}
          onChangeText={setQuery}
          style={pageStyles.content}
        />
      )}
      <TicketList
        rows={rows}
        sought={sought}
        isSearching={isSearching}
        isEmpty={isEmpty}
        onRescue={rescueSheet.open}
      />
      <RescueSheet
        control={rescueSheet}
        onRescued={rescueId =>
          navigation.navigate('Celebration', {rescueId, isNew: true})
        }
      />
    </Page>
  );
}

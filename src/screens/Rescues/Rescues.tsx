import type {ReactNode} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Text} from '@components/atoms';
import {Placard} from '@components/molecules';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {GUTTER} from '@constants/theme';
import {selectRescuedTotal, selectRescues} from '@store/selectors';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import {RescueRow} from './partials/RescueRow';

export function Rescues(): ReactNode {
  const format = useFormat();
  const rescues = useAppState(selectRescues);
  const total = useAppState(selectRescuedTotal);

  return (
    <Page body="fixed" leave="back" title={strings.rescue.rescued}>
      {rescues.length === 0 ? (
        <Placard
          icon="check-circle-outline"
          title={strings.rescue.emptyTitle}
          body={strings.rescue.emptyBody}
        />
      ) : (
        <FlatList
          data={rescues}
          windowSize={5}
          contentContainerStyle={styles.list}
          renderItem={({item}) => <RescueRow rescue={item} />}
          ListHeaderComponentStyle={styles.header}
          ListHeaderComponent={
            <>
              <Text preset="heading">
                {strings.rescue.soFar(format.money(total))}
              </Text>
              {!total.complete && (
                <Text color="muted">{strings.ledger.notConverted}</Text>
              )}
              <Text color="muted">{strings.rescue.listHint}</Text>
            </>
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: GUTTER, paddingBottom: 8},
  header: {marginBottom: 16},
});

import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Tappable} from '@components/atoms';
import {Ticket} from '@components/molecules';
import type {RescuedItem} from '@domain/items/item';
import {moneyRescued} from '@domain/items/rescue';
import {useServices} from '@services/services';
import {useFormat} from '@store/useFormat';
import {useAppNavigation} from '../../shared/useAppNavigation';

export function RescueRow({rescue}: {rescue: RescuedItem}): ReactNode {
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const format = useFormat();
  const {id, kind, title, merchant, rescuedAt} = rescue;
  const amount = format.money(moneyRescued(rescue));
  const day = format.briefDay(clock.dayAt(Date.parse(rescuedAt)));
  const detail = [day, merchant].filter(Boolean).join(' · ');

  return (
    <Tappable
      label={`${title}, ${amount}, ${detail}`}
      onPress={() =>
        navigation.navigate('Celebration', {rescueId: id, isNew: false})
      }
      style={styles.row}>
      <Ticket {...{kind, title, detail, amount}} stub="rescued" />
    </Tappable>
  );
}

const styles = StyleSheet.create({row: {marginBottom: 8}});

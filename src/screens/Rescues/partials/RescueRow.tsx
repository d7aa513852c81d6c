import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, KindTile} from '@components/atoms';
import {Row} from '@components/molecules';
import {layout} from '@constants/theme';
import type {RescuedItem} from '@domain/items/item';
import {moneyRescued} from '@domain/items/rescue';
import {useServices} from '@services/services';
import {useFormat} from '@store/useFormat';
import {useAppNavigation} from '../../shared/useAppNavigation';

export function RescueRow({rescue}: {rescue: RescuedItem}): ReactNode {
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const format = useFormat();
  const day = format.briefDay(clock.dayAt(Date.parse(rescue.rescuedAt)));

  return (
    <Card style={[layout.row, styles.card]}>
      <KindTile kind={rescue.kind} size={46} />
      <View style={layout.fill}>
        <Row
          isBold
          title={rescue.title}
          value={format.money(moneyRescued(rescue))}
          detail={[rescue.merchant, day].filter(Boolean).join(' · ')}
          onPress={() =>
            navigation.navigate('Celebration', {
              rescueId: rescue.id,
              isNew: false,
            })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: 8, paddingHorizontal: 12, paddingVertical: 6},
});

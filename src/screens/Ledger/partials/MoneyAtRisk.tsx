import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Figure, Icon, Text, Tappable} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import {selectLedger, selectRescuedTotal} from '@store/selectors';
import {useFormat} from '@store/useFormat';
import {useAppState} from '@store/useStore';
import {useAppNavigation} from '../../shared/useAppNavigation';
import {UrgencyBar} from './UrgencyBar';

/** `isBrief` leaves room for search results above the keyboard. */
export function MoneyAtRisk({isBrief}: {isBrief: boolean}): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const {atRisk, worthByUrgency} = useAppState(selectLedger);
  const rescued = useAppState(selectRescuedTotal);
  const rescuedText = strings.ledger.rescued(format.money(rescued));

  return (
    <Card fill="brand" radius="hero" style={styles.hero}>
      <View style={[layout.spread, styles.top]}>
        <Text preset="strong" color="mutedOnBrand">
          {strings.ledger.atRisk}
        </Text>
        <Tappable
          label={rescuedText}
          onPress={() => navigation.navigate('Rescues')}
          style={[layout.centre, layout.shrink]}>
          <Card fill="raisedOnBrand" style={styles.pill}>
            <Icon name="check-circle" size={16} color="accent" />
            <Text preset="label" color="accent" style={layout.shrink}>
              {rescuedText}
            </Text>
          </Card>
        </Tappable>
      </View>
      <View testID="money-at-risk">
        <Figure preset={isBrief ? 'title' : 'total'} color="onBrand">
          {format.money(atRisk)}
        </Figure>
      </View>
      {!isBrief && <UrgencyBar worth={worthByUrgency} />}
      {!(atRisk.complete && rescued.complete) && (
        <Text preset="caption" color="mutedOnBrand" style={styles.footnote}>
          {strings.ledger.notConverted}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {paddingHorizontal: 20, paddingTop: 12, paddingBottom: 16},
  top: {columnGap: 4, marginBottom: -4},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
  footnote: {marginTop: 8},
});

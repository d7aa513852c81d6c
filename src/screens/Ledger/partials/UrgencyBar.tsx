import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text} from '@components/atoms';
import {strings} from '@constants/languages';
import type {ColorRole} from '@constants/theme';
import {URGENCIES, type Urgency} from '@domain/items/ledger';

const FILLS: Record<Urgency, ColorRole> = {
  week: 'urgentOnBrand',
  month: 'accent',
  later: 'calmOnBrand',
};

export function UrgencyBar({
  worth,
}: {
  worth: Record<Urgency, number>;
}): ReactNode {
  const whole = worth.week + worth.month + worth.later;
  if (whole === 0) {
    return null;
  }
  const present = URGENCIES.filter(urgency => worth[urgency] > 0);
  const percentOf = (urgency: Urgency): number =>
    Math.round((100 * worth[urgency]) / whole);
  const spoken = present.map(urgency =>
    strings.ledger.share(strings.ledger.urgency[urgency], percentOf(urgency)),
  );

  return (
    <View accessible role="img" aria-label={spoken.join(', ')}>
      <View style={styles.bar}>
        {present.map(urgency => (
          <Card
            key={urgency}
            fill={FILLS[urgency]}
            style={[styles.dot, {flexGrow: percentOf(urgency)}]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {URGENCIES.map(urgency => (
          <View key={urgency} style={styles.key}>
            <Card fill={FILLS[urgency]} style={styles.dot} />
            <Text preset="caption" color="mutedOnBrand">
              {strings.ledger.urgency[urgency]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3, marginTop: 4, marginBottom: 10},
  dot: {width: 8, height: 8},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 12},
  key: {flexDirection: 'row', alignItems: 'center', gap: 5},
});

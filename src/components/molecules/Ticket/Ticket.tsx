import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, KindTile, Perforation, Text} from '@components/atoms';
import {layout} from '@constants/theme';
import type {Kind} from '@domain/items/item';
import {useTheme} from '@hooks/useTheme';

interface TicketProps {
  kind: Kind;
  title: string;
  merchant?: string;
  amount: string;
  countdown: {figure: string; unit?: string; isUrgent: boolean};
}

/** A ledger row: the details on the ticket and the countdown on its stub. */
export function Ticket({
  kind,
  title,
  merchant,
  amount,
  countdown: {figure, unit, isUrgent},
}: TicketProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Card style={styles.ticket}>
      <KindTile kind={kind} size={46} />
      <View style={[layout.fill, layout.spread, styles.details]}>
        <View style={styles.names}>
          <Text preset="heading" numberOfLines={2}>
            {title}
          </Text>
          {merchant ? (
            <Text preset="caption" color="muted" numberOfLines={1}>
              {merchant}
            </Text>
          ) : null}
        </View>
        <Text preset="heading" style={layout.shrink}>
          {amount}
        </Text>
      </View>
      <View
        style={[
          layout.centre,
          styles.stub,
          isUrgent && {backgroundColor: colors.urgentFill},
        ]}>
        <Perforation
          edge="left"
          lineColor={isUrgent ? colors.card : colors.divider}
          notchColor={colors.background}
          notchRadius={7}
        />
        <Text
          preset={unit ? 'title' : 'strong'}
          color={isUrgent ? 'urgent' : 'text'}>
          {figure}
        </Text>
        {unit && (
          <Text
            preset="label"
            color={isUrgent ? 'urgent' : 'muted'}
            style={styles.unit}>
            {unit}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 74,
    paddingLeft: 12,
    overflow: 'hidden',
  },
  details: {
    columnGap: 8,
    paddingLeft: 10,
    paddingRight: 12,
    paddingVertical: 10,
  },
  // The amount moves under the names when it would leave them less than this.
  names: {flexGrow: 1, flexShrink: 1, flexBasis: 96},
  stub: {alignSelf: 'stretch', minWidth: 70, paddingHorizontal: 6},
  unit: {marginTop: -3},
});

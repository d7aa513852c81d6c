import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, KindTile, Text} from '@components/atoms';
import {layout} from '@constants/theme';
import type {Kind} from '@domain/items/item';
import {breakable} from '@domain/text';
import {Stub, type StubContent} from './Stub';

// The amount moves under the names when it would leave them less than this.
const NARROWEST_NAMES = 96;

interface TicketProps {
  kind: Kind;
  title: string;
  detail?: string;
  amount: string;
  stub: StubContent;
}

export function Ticket({
  kind,
  title,
  detail,
  amount,
  stub,
}: TicketProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <Card style={styles.ticket}>
      <KindTile kind={kind} size={46} />
      <View style={[layout.fill, layout.spread, styles.details]}>
        <View style={[styles.names, {flexBasis: NARROWEST_NAMES * fontScale}]}>
          <Text preset="heading" numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text preset="caption" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
        <Text preset="heading" style={styles.amount}>
          {breakable(amount)}
        </Text>
      </View>
      <Stub content={stub} />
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
  names: {flexGrow: 1, flexShrink: 1},
  amount: {maxWidth: '100%'},
});

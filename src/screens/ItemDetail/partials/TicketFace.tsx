import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Figure, KindTile, Perforation, Text} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';
import type {Item} from '@domain/items/item';
import {useTheme} from '@hooks/useTheme';
import {useFormat} from '@store/useFormat';

export function TicketFace({item}: {item: Item}): ReactNode {
  const {colors} = useTheme();
  const format = useFormat();
  const {text, isUrgent} = format.countdown(item.expiresOn);

  return (
    <Card style={styles.ticket}>
      <View style={[layout.row, styles.half]}>
        <KindTile kind={item.kind} size={56} />
        <View style={layout.fill}>
          <Figure preset="display">{format.money(item)}</Figure>
          {item.merchant ? <Text color="muted">{item.merchant}</Text> : null}
        </View>
      </View>
      <View
        style={[
          layout.spread,
          styles.half,
          isUrgent && {backgroundColor: colors.urgentFill},
        ]}>
        <Perforation
          edge="top"
          lineColor={isUrgent ? colors.card : colors.divider}
          notchColor={colors.background}
          notchRadius={10}
        />
        <View style={layout.shrink}>
          <Text preset="caption" color="muted">
            {item.kind === 'return_window'
              ? strings.detail.returnBy
              : strings.detail.goodThru}
          </Text>
          <Text preset="heading">{format.day(item.expiresOn, 'full')}</Text>
        </View>
        <Text preset="title" color={isUrgent ? 'urgent' : 'text'}>
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: {overflow: 'hidden'},
  half: {paddingHorizontal: 20, paddingVertical: 17},
});

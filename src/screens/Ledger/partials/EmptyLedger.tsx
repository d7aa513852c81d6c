import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, KindTile, Text, Tappable} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout, RADIUS} from '@constants/theme';
import {KINDS} from '@domain/items/item';
import {useTheme} from '@hooks/useTheme';
import {useStartAdding} from '../../shared/useStartAdding';

const PRESETS = KINDS.filter(kind => kind !== 'other');
const TILE = 36;

export function EmptyLedger(): ReactNode {
  const {colors} = useTheme();
  const startAdding = useStartAdding();

  return (
    <View style={styles.empty}>
      <Text role="heading" preset="title">
        {strings.ledger.emptyTitle}
      </Text>
      <Text color="muted">{strings.ledger.emptyBody}</Text>
      <View style={[layout.wrap, styles.grid]}>
        {PRESETS.map(kind => (
          <Tappable
            key={kind}
            label={strings.kinds[kind].name}
            onPress={() =>
              startAdding({screen: 'NewItem', params: {known: {kind}}})
            }
            style={[styles.preset, {backgroundColor: colors.card}]}>
            <KindTile kind={kind} size={TILE} />
            <Text preset="label" style={layout.shrink}>
              {strings.kinds[kind].name}
            </Text>
          </Tappable>
        ))}
        <Tappable
          label={strings.paste.title}
          onPress={() => startAdding({screen: 'PasteEmail'})}
          style={[styles.preset, {backgroundColor: colors.accent}]}>
          <View style={[layout.centre, {width: TILE}]}>
            <Icon name="email-fast-outline" size={26} color="onAccent" />
          </View>
          <Text preset="label" color="onAccent" style={layout.shrink}>
            {strings.paste.title}
          </Text>
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {gap: 6, marginTop: 10},
  grid: {marginTop: 8},
  preset: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: 8,
    minWidth: '48.5%',
    maxWidth: '100%',
    minHeight: 62,
    padding: 10,
    borderRadius: RADIUS.card,
  },
});

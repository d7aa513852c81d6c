import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, KindTile, Text, Tappable} from '@components/atoms';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {layout, RADIUS} from '@constants/theme';
import {KINDS} from '@domain/items/item';
import {useTheme} from '@hooks/useTheme';
import {selectActiveCount, selectHasPlus} from '@store/selectors';
import {useAppState} from '@store/useStore';
import {useStartAdding} from '../shared/useStartAdding';

export function ChooseKind(): ReactNode {
  const {colors} = useTheme();
  const startAdding = useStartAdding();
  const count = useAppState(selectActiveCount);
  const inUse = useAppState(selectHasPlus)
    ? strings.chooseKind.inUseWithPlus
    : strings.chooseKind.inUse;

  return (
    <Page
      leave="close"
      title={strings.chooseKind.title}
      action={
        <Card style={styles.count}>
          <Text preset="label" color="muted" maxFontSizeMultiplier={1.2}>
            {inUse(count)}
          </Text>
        </Card>
      }>
      <Tappable
        label={strings.paste.title}
        onPress={() => startAdding({screen: 'PasteEmail'})}
        style={[layout.row, styles.paste, {backgroundColor: colors.accent}]}>
        <Icon name="email-fast-outline" size={36} color="onAccent" />
        <View style={layout.fill}>
          <Text preset="heading" color="onAccent">
            {strings.paste.title}
          </Text>
          <Text preset="caption" color="onAccent">
            {strings.chooseKind.pasteBlurb}
          </Text>
        </View>
        <Icon name="chevron-right" color="onAccent" />
      </Tappable>
      <View style={styles.grid}>
        {KINDS.map(kind => (
          <Tappable
            key={kind}
            label={strings.kinds[kind].name}
            onPress={() =>
              startAdding({screen: 'NewItem', params: {known: {kind}}})
            }
            style={[styles.kind, {backgroundColor: colors.card}]}>
            <KindTile kind={kind} size={52} />
            <View>
              <Text preset="heading">{strings.kinds[kind].name}</Text>
              <Text preset="caption" color="muted">
                {strings.kinds[kind].blurb}
              </Text>
            </View>
          </Tappable>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  count: {paddingHorizontal: 12, paddingVertical: 7},
  paste: {padding: 20, borderRadius: RADIUS.card},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  kind: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: 22,
    paddingVertical: 16,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS.card,
  },
});

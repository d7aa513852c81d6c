import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text, Tappable} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout, RADIUS, TAB_BAR_OVERLAP} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';
import {useStartAdding} from '@screens/shared/useStartAdding';
import {TAB_ICONS} from './options';
import type {TabRoutes} from './routes';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {colors} = useTheme();
  const startAdding = useStartAdding();

  return (
    <View style={styles.frame}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.brand,
            paddingBottom: Math.max(insets.bottom, 14),
          },
        ]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isCurrent = index === state.index;
          const ink = isCurrent ? 'accent' : 'mutedOnBrand';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              label={strings.tabs[name]}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(name);
              }}
              style={[
                layout.centre,
                styles.tab,
                isCurrent && {backgroundColor: colors.raisedOnBrand},
              ]}>
              <Icon name={TAB_ICONS[name]} color={ink} />
              <Text
                preset="label"
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}>
                {strings.tabs[name]}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <Card fill="brand" radius="pill" style={styles.ring}>
        <Tappable
          label={strings.tabs.add}
          onPress={() => startAdding({screen: 'ChooseKind'})}
          style={[layout.centre, styles.add, {backgroundColor: colors.accent}]}>
          <Icon name="plus" size={32} color="onAccent" />
        </Tappable>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginTop: -TAB_BAR_OVERLAP,
    paddingTop: 18,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingTop: 12,
    paddingLeft: 14,
    paddingRight: 90,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
  },
  ring: {position: 'absolute', top: 0, right: 16, padding: 5},
  add: {width: 62, height: 62, borderRadius: RADIUS.pill},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Text, Tappable} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout, RADIUS} from '@constants/theme';
import {secureHostOf, type StateProgram} from '@domain/sites';
import {useTheme} from '@hooks/useTheme';

export function ProgramCard({
  program,
  onOpen,
}: {
  program: StateProgram;
  onOpen(): void;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <Card fill="brand" radius="hero" style={[layout.spread, styles.card]}>
      <View style={layout.shrink}>
        <Text preset="title" color="onBrand">
          {program.name}
        </Text>
        <Text preset="caption" color="mutedOnBrand">
          {secureHostOf(program.officialUrl)}
        </Text>
      </View>
      <Tappable
        label={strings.unclaimed.open}
        onPress={onOpen}
        style={[
          layout.centre,
          layout.shrink,
          styles.button,
          {backgroundColor: colors.accent},
        ]}>
        <Text preset="strong" color="onAccent">
          {strings.unclaimed.open}
        </Text>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {rowGap: 12, paddingHorizontal: 20, paddingVertical: 18},
  button: {paddingHorizontal: 16, borderRadius: RADIUS.hero},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Perforation, Text} from '@components/atoms';
import {layout, type ColorRole} from '@constants/theme';
import {useTheme} from '@hooks/useTheme';

interface Countdown {
  figure: string;
  unit?: string;
  isUrgent: boolean;
}

export type StubContent = Countdown | 'rescued';

function DaysLeft({figure, unit, isUrgent}: Countdown): ReactNode {
  return (
    <>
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
    </>
  );
}

function fillOf(content: StubContent): ColorRole {
  if (content === 'rescued') {
    return 'softAccent';
  }
  return content.isUrgent ? 'urgentFill' : 'card';
}

export function Stub({content}: {content: StubContent}): ReactNode {
  const {colors} = useTheme();
  const fill = fillOf(content);
  return (
    <View style={[layout.centre, styles.stub, {backgroundColor: colors[fill]}]}>
      <Perforation
        edge="left"
        lineColor={fill === 'card' ? colors.divider : colors.card}
        notchColor={colors.background}
        notchRadius={7}
      />
      {content === 'rescued' ? (
        <Icon name="check-bold" color="link" />
      ) : (
        <DaysLeft {...content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stub: {alignSelf: 'stretch', minWidth: 70, paddingHorizontal: 6},
  unit: {marginTop: -3},
});

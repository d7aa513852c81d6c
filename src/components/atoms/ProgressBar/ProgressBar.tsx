import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '@constants/theme';
import {Card} from '../Card';
import {Text} from '../Text';

/** `done` runs from 0 to 1. */
export function ProgressBar({
  label,
  done,
}: {
  label: string;
  done: number;
}): ReactNode {
  const percent = Math.round(done * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[layout.stack, styles.frame]}>
      <Text color="muted">{`${label} · ${percent}%`}</Text>
      <Card fill="divider">
        <Card fill="button" style={[styles.bar, {width: `${percent}%`}]} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {paddingBottom: 24},
  bar: {height: 8},
});

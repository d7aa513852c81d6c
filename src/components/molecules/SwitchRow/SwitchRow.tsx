import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '@components/atoms';
import {Row, type RowProps} from '../Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail'> {
  isOn: boolean;
  onToggle(): void;
}

/** The whole row is the switch, which makes it large enough for a thumb. */
export function SwitchRow({isOn, onToggle, ...row}: SwitchRowProps): ReactNode {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={onToggle}
      trailing={
        <Card
          fill={isOn ? 'positive' : 'inputEdge'}
          radius="pill"
          style={[styles.track, isOn && styles.on]}>
          <Card fill="onBrand" radius="pill" style={styles.thumb} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 46, padding: 3},
  on: {alignItems: 'flex-end'},
  thumb: {width: 22, height: 22},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text, type IconName} from '@components/atoms';
import {layout} from '@constants/theme';

interface PointProps {
  icon: IconName;
  title: string;
  body?: string;
}

/** One entry in a short list of promises. */
export function Point({icon, title, body}: PointProps): ReactNode {
  return (
    <View style={layout.row}>
      <Card radius="input" style={[layout.centre, styles.tile]}>
        <Icon name={icon} size={26} color="link" />
      </Card>
      <View style={layout.shrink}>
        <Text preset="heading">{title}</Text>
        {body && (
          <Text preset="caption" color="muted">
            {body}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({tile: {width: 46, height: 46}});

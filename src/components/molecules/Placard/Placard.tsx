import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Announcement,
  Button,
  Card,
  Icon,
  Text,
  type IconName,
} from '@components/atoms';
import {strings} from '@constants/languages';
import {GUTTER, layout} from '@constants/theme';

interface PlacardProps {
  icon: IconName;
  title: string;
  body: string;
  onRetry?(): void;
}

/** Stands where content would, and says what to do next. */
export function Placard({icon, title, body, onRetry}: PlacardProps): ReactNode {
  return (
    <View style={[layout.centre, layout.stack, styles.placard]}>
      <Card
        fill="softAccent"
        radius="pill"
        style={[layout.centre, styles.disc]}>
        <Icon name={icon} size={34} color="link" />
      </Card>
      <Announcement preset="title" color="text" align="center" text={title} />
      <Text color="muted" align="center">
        {body}
      </Text>
      {onRetry && (
        <Button
          label={strings.common.retry}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placard: {flexGrow: 1, padding: GUTTER},
  disc: {width: 72, height: 72},
  retry: {alignSelf: 'stretch', marginTop: 12},
});

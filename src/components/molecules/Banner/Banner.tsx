import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  Text,
  TextButton,
  type IconName,
} from '@components/atoms';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';

interface BannerProps {
  icon: IconName;
  title: string;
  body: string;
  action?: {label: string; onPress(): void};
  onDismiss?(): void;
}

export function Banner({
  icon,
  title,
  body,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  return (
    <Card fill="urgentFill" style={styles.banner}>
      <Icon name={icon} size={24} color="urgent" />
      <View style={[layout.fill, styles.words]}>
        <Text
          role="heading"
          preset="strong"
          style={onDismiss && styles.besideDismiss}>
          {title}
        </Text>
        <Text preset="caption">{body}</Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color="urgent" />
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon="close"
            size={20}
            label={strings.common.dismiss}
            onPress={onDismiss}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: 16,
  },
  words: {gap: 2},
  besideDismiss: {marginRight: 28},
  action: {flexDirection: 'row', marginTop: -4, marginBottom: -12},
  dismiss: {position: 'absolute', top: 4, right: 4},
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text} from '@components/atoms';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {layout} from '@constants/theme';

const TOPICS = [
  {icon: 'ticket-confirmation-outline', ...strings.privacy.stored},
  {icon: 'cellphone-lock', ...strings.privacy.where},
  {icon: 'export-variant', ...strings.privacy.leaves},
  {icon: 'bell-outline', ...strings.privacy.reminders},
  {icon: 'pulse', ...strings.privacy.diagnostics},
  {icon: 'trash-can-outline', ...strings.privacy.deleting},
] as const;

export function Privacy(): ReactNode {
  return (
    <Page body="reading" leave="back" title={strings.privacy.title}>
      {TOPICS.map(({icon, title, body}) => (
        <Card key={title} style={[layout.tight, styles.topic]}>
          <View style={layout.row}>
            <Icon name={icon} color="link" />
            <Text role="heading" preset="heading" style={layout.fill}>
              {title}
            </Text>
          </View>
          <Text color="muted">{body}</Text>
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({topic: {padding: 16}});

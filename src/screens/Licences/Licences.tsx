import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, Text} from '@components/atoms';
import {Group, Row} from '@components/molecules';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import licences from '@data/licences.json';

export function Licences(): ReactNode {
  const [openName, setOpenName] = useState<string | null>(null);
  return (
    <Page leave="back" title={strings.settings.licences}>
      <Text color="muted">{strings.settings.licencesIntro}</Text>
      {licences.map(({name, text, works}) => (
        <Group key={name} caption={name}>
          {works.map(work => (
            <Row key={work.name} title={work.name} detail={work.notice} />
          ))}
          {text !== '' && (
            <Row
              isBold
              title={strings.settings.licenceText(name)}
              trailing={
                <Icon
                  name={name === openName ? 'chevron-up' : 'chevron-down'}
                  color="muted"
                />
              }
              onPress={() => setOpenName(name === openName ? null : name)}
            />
          )}
          {name === openName && (
            <Text preset="caption" style={styles.text}>
              {text}
            </Text>
          )}
        </Group>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({text: {paddingVertical: 12}});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Mark, Text} from '@components/atoms';
import {Point} from '@components/molecules';
import {Page, Themed} from '@components/templates';
import {strings} from '@constants/languages';
import {NAVY_THEME} from '@constants/theme';
import {Checkout} from './partials/Checkout';

export function Paywall(): ReactNode {
  return (
    <Themed theme={NAVY_THEME}>
      <Page body="reading" leave="close" footer={<Checkout />}>
        <View style={styles.mark}>
          <Mark width={98} />
        </View>
        <View>
          <Text role="heading" preset="display">
            {strings.appName}{' '}
            <Text preset="display" color="accent">
              {strings.plus.name}
            </Text>
          </Text>
          <Text preset="subtitle" color="muted">
            {strings.plus.tagline}
          </Text>
        </View>
        <Text color="muted">{strings.plus.limit}</Text>
        <View style={styles.points}>
          <Point icon="infinity" {...strings.plus.unlimited} />
          <Point icon="check-decagram-outline" {...strings.plus.payOnce} />
          <Point icon="shield-lock-outline" {...strings.plus.stillPrivate} />
        </View>
      </Page>
    </Themed>
  );
}

const styles = StyleSheet.create({
  mark: {marginVertical: 12},
  points: {gap: 18, marginTop: 12},
});

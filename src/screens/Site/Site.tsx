import type {StaticScreenProps} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {
  Icon,
  IconButton,
  Scroller,
  Spinner,
  Text,
  TextButton,
} from '@components/atoms';
import {Placard} from '@components/molecules';
import {Page} from '@components/templates';
import {strings} from '@constants/languages';
import {layout, TOUCH_TARGET} from '@constants/theme';
import {secureHostOf} from '@domain/sites';
import {useAndroidBack} from '@hooks/useAndroidBack';
import {useShowToast} from '@hooks/useToast';
import {useServices} from '@services/services';
import type {SiteViewHandle} from '@services/views';
import {useAppNavigation} from '../shared/useAppNavigation';

export function Site({route}: StaticScreenProps<{url: string}>): ReactNode {
  const navigation = useAppNavigation();
  const {SiteView} = useServices();
  const showToast = useShowToast();
  const view = useRef<SiteViewHandle>(null);
  const [startUrl, setStartUrl] = useState(route.params.url);
  const [page, setPage] = useState({url: startUrl, canGoBack: false});
  const [status, setStatus] = useState<'loading' | 'shown' | 'failed'>(
    'loading',
  );

  const canGoBack = page.canGoBack && status !== 'failed';
  const goBack = (): void => view.current?.goBack();
  useAndroidBack(canGoBack, goBack);

  const openInBrowser = (): Promise<void> =>
    Linking.openURL(page.url).catch(() =>
      showToast({text: strings.site.noBrowser}),
    );

  const retry = (): void => {
    setStartUrl(page.url);
    setStatus('loading');
  };

  return (
    <Page
      body="fixed"
      footer={
        <View style={layout.spread}>
          <IconButton
            icon="arrow-left"
            label={strings.common.back}
            disabled={!canGoBack}
            onPress={goBack}
          />
          <TextButton
            label={strings.site.openInBrowser}
            onPress={openInBrowser}
          />
        </View>
      }>
      <View style={styles.addressBar}>
        <IconButton
          icon="close"
          size={28}
          label={strings.common.close}
          onPress={navigation.goBack}
        />
        <Icon name="lock" size={16} color="muted" />
        <Text role="heading" preset="strong" style={layout.fill}>
          {secureHostOf(page.url)}
        </Text>
        <View style={styles.spinner}>
          {status === 'loading' && <Spinner label={strings.site.loading} />}
        </View>
      </View>
      {status === 'failed' ? (
        <Scroller>
          <Placard
            icon="web-off"
            title={strings.site.failedTitle}
            body={strings.site.failedBody}
            onRetry={retry}
          />
        </Scroller>
      ) : (
        <SiteView
          ref={view}
          url={startUrl}
          onLoading={() => setStatus('loading')}
          onFailed={() => setStatus('failed')}
          onBlocked={() => showToast({text: strings.site.blocked})}
          onShown={shown => {
            setPage(shown);
            setStatus('shown');
          }}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  addressBar: {flexDirection: 'row', alignItems: 'center', gap: 6, padding: 10},
  spinner: {width: TOUCH_TARGET},
});

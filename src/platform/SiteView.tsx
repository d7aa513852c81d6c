import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {Platform} from 'react-native';
import {WebView} from 'react-native-webview';
import {secureHostOf} from '@domain/sites';
import type {SiteViewProps} from '@services/views';

// An address outside this list is handed to another app without our being asked.
const ASK_ABOUT_EVERY_ADDRESS = ['*'];

const isSecure = (url: string): boolean => secureHostOf(url) !== null;

// Pages build frames from these, for a captcha among other things.
const isBlank = (url: string): boolean =>
  !url || url === 'about:blank' || url === 'about:srcdoc';

function Site({
  ref,
  url,
  onLoading,
  onShown,
  onFailed,
  onBlocked,
}: SiteViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [source, setSource] = useState<{uri: string; method?: 'GET'}>({
    uri: url,
  });
  // Both phones go on to report a failed page as loaded.
  const hasFailed = useRef(false);

  useImperativeHandle(ref, () => ({
    goBack() {
      hasFailed.current = false;
      webView.current?.goBack();
    },
  }));

  function fail(): void {
    hasFailed.current = true;
    onFailed();
  }

  function tellLoading(): void {
    if (!hasFailed.current) {
      onLoading();
    }
  }

  function tellShown(page: {url: string; canGoBack: boolean}): void {
    if (hasFailed.current || isBlank(page.url)) {
      return;
    }
    if (isSecure(page.url)) {
      onShown({url: page.url, canGoBack: page.canGoBack});
    } else {
      // Android goes ahead with a load that it has had no answer about for 250 ms.
      fail();
    }
  }

  function admit(request: {url: string; isTopFrame?: boolean}): boolean {
    if (isBlank(request.url)) {
      return true;
    }
    const isAdmitted = isSecure(request.url);
    // Android does not say which frame is asking.
    if (request.isTopFrame !== false) {
      if (isAdmitted) {
        hasFailed.current = false;
      } else {
        onBlocked();
      }
    }
    return isAdmitted;
  }

  function openHere(uri: string): void {
    if (!isBlank(uri) && admit({url: uri})) {
      // Only a changed source loads. Naming the default method every other
      // time lets the same link open again after going back.
      setSource(last => (last.method ? {uri} : {uri, method: 'GET'}));
    }
  }

  return (
    <WebView
      ref={webView}
      source={source}
      incognito
      thirdPartyCookiesEnabled={false}
      mixedContentMode="never"
      originWhitelist={ASK_ABOUT_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={admit}
      onOpenWindow={({nativeEvent}) => openHere(nativeEvent.targetUrl)}
      // iOS sends this when a page is asked for, Android once it has replaced the last.
      onLoadStart={({nativeEvent}) =>
        Platform.OS === 'android' ? tellShown(nativeEvent) : tellLoading()
      }
      // A download or a stopped load ends with this event alone.
      onLoadProgress={({nativeEvent}) =>
        nativeEvent.progress < 1 ? tellLoading() : tellShown(nativeEvent)
      }
      onLoad={({nativeEvent}) => tellShown(nativeEvent)}
      onError={event => {
        // Keeps the library's own error page away.
        event.preventDefault();
        fail();
      }}
      // A sign-in page, a bot check or a form's complaints can come with a 4xx, and must stay up.
      onHttpError={({nativeEvent: {statusCode}}) =>
        (statusCode === 404 || statusCode >= 500) && fail()
      }
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}

export const SiteView = (props: SiteViewProps): ReactElement => (
  <Site key={props.url} {...props} />
);

import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {SiteView} from '@platform/SiteView';
import {SYSTEMS, runAs} from './support/system';

const mockWebView = {props: null, goBack: jest.fn()};

jest.mock('react-native-webview', () => ({
  WebView(props) {
    mockWebView.props = props;
    props.ref.current = mockWebView;
    return null;
  },
}));

const HOME = 'https://claim.example/';
const OTHER = 'https://search.example/find';

function open(system) {
  runAs(system);
  const told = [];
  const ref = createRef();
  const viewOf = url => (
    <SiteView
      ref={ref}
      url={url}
      onLoading={() => told.push('loading')}
      onShown={page => told.push(page)}
      onFailed={() => told.push('failed')}
      onBlocked={() => told.push('blocked')}
    />
  );
  const {rerender} = render(viewOf(HOME));
  return {told, ref, moveTo: url => rerender(viewOf(url))};
}

const send = (name, nativeEvent = {}) =>
  act(() =>
    mockWebView.props[name]({
      nativeEvent: {url: HOME, canGoBack: false, ...nativeEvent},
      preventDefault() {},
    }),
  );

const mayLoad = request =>
  mockWebView.props.onShouldStartLoadWithRequest(request);

describe.each(SYSTEMS)('on %s', system => {
  it('keeps no session, adds nothing to pages and hands no address to another app', () => {
    open(system);

    expect(mockWebView.props).toMatchObject({
      source: {uri: HOME},
      incognito: true,
      originWhitelist: ['*'],
    });
    expect(
      Object.keys(mockWebView.props).filter(name =>
        /inject|onMessage/.test(name),
      ),
    ).toEqual([]);
  });

  it.each([OTHER, 'about:blank', 'about:srcdoc'])('loads %s', url => {
    const {told} = open(system);

    expect(mayLoad({url})).toBe(true);
    expect(told).toEqual([]);
  });

  it.each([
    'http://claim.example/',
    'http://claim.example/?next=https://claim.example/',
    'httpsx://claim.example/',
    'tel:5550100',
    'intent://claim#Intent;end',
    'file:///backup.json',
    'data:text/html,hello',
  ])('leaves %s unopened, also as a new window, and says so', url => {
    const {told} = open(system);

    expect(mayLoad({url})).toBe(false);
    send('onOpenWindow', {targetUrl: url});
    expect(mockWebView.props.source.uri).toBe(HOME);
    expect(told).toEqual(['blocked', 'blocked']);
  });

  it('opens a new window in place, and again after going back', () => {
    open(system);
    send('onOpenWindow', {targetUrl: OTHER});
    const first = mockWebView.props.source;
    send('onOpenWindow', {targetUrl: OTHER});

    expect([first.uri, mockWebView.props.source.uri]).toEqual([OTHER, OTHER]);
    expect(mockWebView.props.source).not.toEqual(first);
  });

  it('starts afresh for another site', () => {
    const {moveTo} = open(system);
    moveTo(OTHER);

    expect(mockWebView.props.source).toEqual({uri: OTHER});
  });

  it('returns to the page on show when a load ends without a new one', () => {
    const {told} = open(system);
    send('onLoadProgress', {url: `${OTHER}/form.zip`, progress: 0.1});
    send('onLoadProgress', {progress: 1});

    expect(told).toEqual(['loading', {url: HOME, canGoBack: false}]);
  });

  it.each([
    'onError',
    'onHttpError',
    'onRenderProcessGone',
    'onContentProcessDidTerminate',
  ])('stays failed after %s until another page is asked for', event => {
    const {told} = open(system);
    send(event, {statusCode: 500});
    send('onLoadStart');
    send('onLoadProgress', {progress: 0.5});
    send('onLoad');
    mayLoad({url: OTHER});
    send('onLoad', {url: OTHER, canGoBack: true});

    expect(told).toEqual(['failed', {url: OTHER, canGoBack: true}]);
  });

  it('shows a bot check that comes as a 403', () => {
    const {told} = open(system);
    send('onHttpError', {statusCode: 403});
    send('onLoad');

    expect(told).toEqual([{url: HOME, canGoBack: false}]);
  });

  it('goes back from a failed page', () => {
    const {told, ref} = open(system);
    mockWebView.goBack.mockImplementationOnce(() => send('onLoad'));
    send('onHttpError', {url: OTHER, statusCode: 404});
    ref.current.goBack();

    expect(told).toEqual(['failed', {url: HOME, canGoBack: false}]);
  });
});

it('on ios never names a page that was only asked for', () => {
  const {told} = open('ios');
  send('onLoadStart', {url: OTHER});

  expect(told).toEqual(['loading']);
});

it('on ios blocks a frame that is not https without a word', () => {
  const {told} = open('ios');

  expect(mayLoad({url: 'http://ads.example/', isTopFrame: false})).toBe(false);
  expect(told).toEqual([]);
});

it('on android names a page as soon as it has replaced the last', () => {
  const {told} = open('android');
  send('onLoadStart', {url: OTHER, canGoBack: true});

  expect(told).toEqual([{url: OTHER, canGoBack: true}]);
});

it('on android fails a page that is not https but got through unasked', () => {
  const {told} = open('android');
  send('onLoad', {url: 'http://claim.example/'});

  expect(told).toEqual(['failed']);
});

import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {views} from '../../app/services/native/views';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const CHECKOUT_URL = 'https://api.example/checkout/orders/token';

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(global, '__DEV__', false);
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
});

function renderWebPage(url = CHECKOUT_URL) {
  const callbacks = {onPageLoaded: jest.fn(), onLoadFailed: jest.fn()};
  render(<views.WebPage url={url} title="Payment" {...callbacks} />);
  return {...callbacks, webView: screen.queryByLabelText('Payment')?.props};
}

describe('Gradient', () => {
  it('runs from the top left to the bottom right', () => {
    render(<views.Gradient colors={['#000000', '#FFFFFF']} />);
    expect(screen.root.props).toMatchObject({
      colors: ['#000000', '#FFFFFF'],
      start: {x: 0, y: 0},
      end: {x: 1, y: 1},
    });
  });
});

describe('WebPage', () => {
  it('loads the page without stored cookies', () => {
    expect(renderWebPage().webView).toMatchObject({
      source: {uri: CHECKOUT_URL},
      incognito: true,
    });
  });

  it('refuses a first page without HTTPS', () => {
    const {onLoadFailed, webView} = renderWebPage('http://api.example/');
    expect(webView).toBeUndefined();
    expect(onLoadFailed).toHaveBeenCalledTimes(1);
  });

  it('allows HTTP in a debug build', () => {
    jest.replaceProperty(global, '__DEV__', true);
    expect(renderWebPage('http://10.0.2.2:8000/').webView).toBeDefined();
  });

  it.each([
    ['https://gateway.example/pay', true],
    ['about:blank', true],
    ['http://gateway.example/?next=https://api.example', false],
    ['file:///cache/recordings/1.m4a', false],
    ['mailto:help@gateway.example', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    const {webView} = renderWebPage();
    expect(webView.onShouldStartLoadWithRequest({url, isTopFrame: true})).toBe(
      isAllowed,
    );
  });

  it.each([
    ['http://gateway.example/', true, 1],
    ['http://gateway.example/', false, 0],
    ['mailto:help@gateway.example', true, 0],
  ])(
    'for the refused %s with isTopFrame %s reports %d failures',
    (url, isTopFrame, failureCount) => {
      const {onLoadFailed, webView} = renderWebPage();
      webView.onShouldStartLoadWithRequest({url, isTopFrame});
      expect(onLoadFailed).toHaveBeenCalledTimes(failureCount);
    },
  );

  it('opens a new window in the browser only if it has HTTPS', () => {
    const {webView} = renderWebPage();
    webView.onOpenWindow({nativeEvent: {targetUrl: 'http://gateway.example/'}});
    webView.onOpenWindow({
      nativeEvent: {targetUrl: 'https://gateway.example/'},
    });
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      ['https://gateway.example/'],
    ]);
  });

  it('reports the URL of each loaded page', () => {
    const {onPageLoaded, webView} = renderWebPage();
    webView.onLoad({
      nativeEvent: {url: 'https://api.example/checkout/complete'},
    });
    expect(onPageLoaded).toHaveBeenCalledWith(
      'https://api.example/checkout/complete',
    );
  });

  it.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'reports %s as a failure',
    eventName => {
      const {onLoadFailed, webView} = renderWebPage();
      webView[eventName]({nativeEvent: {}});
      expect(onLoadFailed).toHaveBeenCalledTimes(1);
    },
  );

  it.each([
    [422, 0],
    [502, 1],
  ])('for HTTP status %d reports %d failures', (statusCode, failureCount) => {
    const {onLoadFailed, webView} = renderWebPage();
    webView.onHttpError({nativeEvent: {statusCode}});
    expect(onLoadFailed).toHaveBeenCalledTimes(failureCount);
  });
});

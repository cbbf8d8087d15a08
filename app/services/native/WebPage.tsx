import {useEffect} from 'react';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from 'react-native-webview';
import type {WebPageProps} from '../views';

/** The library would hand every origin outside this list to another app. */
const ALL_ORIGINS = ['*'];
/** Payment forms create frames with these URLs. */
const BLANK_FRAME_URLS = ['about:blank', 'about:srcdoc'];

function isAllowedUrl(url: string): boolean {
  return url.startsWith('https://') || (__DEV__ && url.startsWith('http://'));
}

/** A link to a new window, such as a gateway's terms, leaves the checkout in place. */
const openInBrowser: WebViewProps['onOpenWindow'] = ({nativeEvent}) => {
  if (isAllowedUrl(nativeEvent.targetUrl)) {
    // The call rejects on a phone without a browser, where nothing could show the link.
    Linking.openURL(nativeEvent.targetUrl).catch(() => {});
  }
};

export function WebPage({
  url,
  title,
  onPageLoaded,
  onLoadFailed,
}: WebPageProps) {
  // Android does not call `onShouldStartLoadWithRequest` for the first page.
  const isAllowed = isAllowedUrl(url);

  useEffect(() => {
    if (!isAllowed) {
      onLoadFailed();
    }
  }, [isAllowed, onLoadFailed]);

  const shouldStartLoad: WebViewProps['onShouldStartLoadWithRequest'] =
    request => {
      if (isAllowedUrl(request.url) || BLANK_FRAME_URLS.includes(request.url)) {
        return true;
      }
      // A refused redirect ends the checkout. A refused link to another app does not.
      if (request.isTopFrame && request.url.startsWith('http://')) {
        onLoadFailed();
      }
      return false;
    };

  if (!isAllowed) {
    return null;
  }
  return (
    <WebView
      aria-label={title}
      source={{uri: url}}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={openInBrowser}
      onLoad={({nativeEvent}) => onPageLoaded(nativeEvent.url)}
      onError={() => onLoadFailed()}
      onHttpError={({nativeEvent}) => {
        // A 4xx page can be a payment form with its validation errors.
        if (nativeEvent.statusCode >= 500) {
          onLoadFailed();
        }
      }}
      onContentProcessDidTerminate={() => onLoadFailed()}
      onRenderProcessGone={() => onLoadFailed()}
    />
  );
}

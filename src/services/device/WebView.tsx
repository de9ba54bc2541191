import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from './types';

/** The URL under which both platforms load an HTML string. */
const INLINE_HTML_URL = 'about:blank';

function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

export function NativeWebView({
  source,
  label,
  allowsScripts = false,
  onLinkPress,
  initialMessage,
  onMessage,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const pageUrl = 'uri' in source ? removeFragment(source.uri) : INLINE_HTML_URL;

  function shouldLoadUrl({ url }: { url: string }): boolean {
    if (removeFragment(url) === pageUrl) return true;
    onLinkPress(url);
    return false;
  }

  // Android follows a link when `shouldLoadUrl` answers too late, so another page may have loaded.
  function postInitialMessage(loadedUrl: string): void {
    if (initialMessage && loadedUrl === pageUrl) webViewRef.current?.postMessage(initialMessage);
  }

  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={source}
      javaScriptEnabled={allowsScripts}
      // Keeps pages out of a cache that sign-out cannot clear.
      incognito
      // The library would open a URL outside this list itself, whatever its scheme.
      originWhitelist={['*']}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={shouldLoadUrl}
      onLoad={({ nativeEvent }) => postInitialMessage(nativeEvent.url)}
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

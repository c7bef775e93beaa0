import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { MAP_COLORS } from '../assets/styles/tokens';
import mapPage from '../map-page/build/page.json';

// Blob workers need an origin. This one cannot resolve, and the page's policy forbids requests.
const PAGE_URL = 'https://map.invalid/';
const PAGE_SOURCE = { html: mapPage.html, baseUrl: PAGE_URL };
// The library opens any URL outside this list in the browser, before it can be refused below.
const ALL_ORIGINS = ['*'];

const isPageRequest = ({ url }) => url === PAGE_URL || url === 'about:blank';

/**
 * Runs the map page. `ref.postMessage(text)` and `onMessage(text)` carry its messages, and
 * `onTerminate()` reports that the page is gone and needs a new host.
 */
export default function WebViewMapHost({ ref, onMessage, onTerminate }) {
  return (
    <WebView
      ref={ref}
      source={PAGE_SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isPageRequest}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      onError={onTerminate}
      setBuiltInZoomControls={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      automaticallyAdjustContentInsets={false}
      webviewDebuggingEnabled={__DEV__}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: MAP_COLORS.ground },
});

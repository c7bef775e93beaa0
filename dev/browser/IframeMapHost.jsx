import { useEffect, useImperativeHandle, useRef } from 'react';

import mapPage from '../../map-page/build/page.json';

// react-native-webview injects this object on a phone.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '/') };
</script>`;
const PAGE_HTML = mapPage.html.replace('<body>', `<body>${BRIDGE_SCRIPT}`);

/** The browser's counterpart of WebViewMapHost. */
export default function IframeMapHost({ ref, onMessage }) {
  const frameRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => frameRef.current.contentWindow.postMessage(text, '/'),
  }));

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} name="map" srcDoc={PAGE_HTML} style={{ flex: 1, border: 0 }} />;
}

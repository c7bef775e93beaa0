import { readFileSync } from 'node:fs';

import { createMessageChannel } from '../../domain/messageChannel';

const PAGE_URL = 'https://map.invalid/';

/**
 * Loads the built map page into `page` as react-native-webview does, and resolves to the host's
 * end of the message channel. `readBytes({ key, offset, length })` resolves to a Buffer.
 * `eventTarget` is 'window' as on iOS, or 'document' as on Android.
 */
export async function loadMapPage(page, readBytes, eventTarget = 'window') {
  const { html } = JSON.parse(readFileSync('map-page/build/page.json', 'utf8'));
  const deliverText = (data) =>
    page
      .evaluate(
        (message) =>
          globalThis[message.eventTarget].dispatchEvent(new MessageEvent('message', message)),
        { eventTarget, data },
      )
      // A WebView also drops a message to a page that has closed.
      .catch(() => false);
  const channel = createMessageChannel(deliverText, {
    readRange: async (range) => (await readBytes(range)).toString('base64'),
  });
  const pageLoad = new Promise((resolve) => channel.subscribe('pageLoaded', resolve));

  page.on('pageerror', (error) => {
    throw error;
  });
  await page.exposeFunction('postToHost', channel.receiveText);
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (text) => window.postToHost(text) };
  });
  await page.route(PAGE_URL, (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(PAGE_URL);
  await pageLoad;
  return channel;
}

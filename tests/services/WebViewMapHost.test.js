import { render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import WebViewMapHost from '../../services/WebViewMapHost';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

function renderHost() {
  const listeners = { onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<WebViewMapHost {...listeners} />);
  return { ...listeners, webViewProps: screen.UNSAFE_getByType(WebView).props };
}

it('passes on the text of a message', () => {
  const { webViewProps, onMessage } = renderHost();

  webViewProps.onMessage({ nativeEvent: { data: '{"type":"pageLoaded"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"pageLoaded"}');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  'reports %s as a termination',
  (callbackName) => {
    const { webViewProps, onTerminate } = renderHost();

    webViewProps[callbackName]({ nativeEvent: {} });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['https://map.invalid/', true],
  ['https://map.invalid.example/', false],
  ['file:///documents/settings.json', false],
  ['tel:4185550111', false],
])('answers a navigation to %s with %p', (url, isAllowed) => {
  expect(renderHost().webViewProps.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('keeps its source across renders, because a new one would reload the page', () => {
  expect(renderHost().webViewProps.source).toBe(renderHost().webViewProps.source);
});

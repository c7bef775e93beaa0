import { useEffect, useImperativeHandle } from 'react';

import { createMessageChannel } from '../../domain/messageChannel';

/**
 * The page's end of the real message channel, without any drawing. `messages` holds what the
 * current page has received, and a test may replace any of `requestHandlers`.
 */
export function createMapPageStandIn() {
  let hostProps;
  const requestHandlers = {
    createMap: () => ({ isSupported: true }),
    checkHealth: () => {},
    sampleTerrain: () => ({ elevationMeters: 1000, slopeMinDegrees: 35 }),
  };
  const channel = createMessageChannel((text) => hostProps.onMessage(text), requestHandlers);

  const listPayloads = (type) =>
    mapPage.messages.filter((message) => message.type === type).map(({ payload }) => payload);

  function receiveText(text) {
    mapPage.messages.push(JSON.parse(text));
    channel.receiveText(text);
  }

  function setHostProps(props) {
    hostProps = props;
  }

  function loadPage() {
    mapPage.messages = [];
    mapPage.loadCount += 1;
    channel.sendNotification('pageLoaded');
    channel.sendNotification('coverageChanged', 'covered');
  }

  function MapHost({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: receiveText }));
    useEffect(() => setHostProps(props));
    useEffect(() => {
      Promise.resolve().then(loadPage);
    }, []);
    return null;
  }

  const mapPage = {
    MapHost,
    requestHandlers,
    messages: [],
    loadCount: 0,
    sendNotification: channel.sendNotification,
    sendRequest: channel.sendRequest,
    terminateProcess: () => hostProps.onTerminate(),
    listPayloads,
    getLastPayload: (type) => listPayloads(type).at(-1),
    getFeatures: (sourceId) =>
      listPayloads('setFeatures').findLast((payload) => payload.sourceId === sourceId).features,
  };
  return mapPage;
}

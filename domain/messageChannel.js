// The JSON messages between the app and the map page. Both ends use this module.

/**
 * A notification is `{ type, payload }`. A request adds `requestId`, and its response is
 * `{ responseId, payload }` or `{ responseId, error }`.
 * @param {(text: string) => void} postText Delivers a message to the other end's `receiveText`.
 * @param {Record<string, (payload: any) => any>} requestHandlers
 */
export function createMessageChannel(postText, requestHandlers) {
  const subscriptions = new Set();
  const lastPayloads = new Map();
  const pendingRequests = new Map();
  let lastRequestId = 0;

  const postMessage = (message) => postText(JSON.stringify(message));

  async function answerRequest({ type, payload, requestId }) {
    try {
      postMessage({ responseId: requestId, payload: await requestHandlers[type](payload) });
    } catch (error) {
      postMessage({ responseId: requestId, error: `${type} failed: ${error.message}` });
    }
  }

  function settleRequest({ responseId, payload, error }) {
    const request = pendingRequests.get(responseId);
    pendingRequests.delete(responseId);
    if (error) request?.reject(new Error(error));
    else request?.resolve(payload);
  }

  function callListeners({ type, payload }) {
    lastPayloads.set(type, payload);
    for (const subscription of [...subscriptions]) {
      if (subscription.type === type) subscription.listener(payload);
    }
  }

  return {
    sendNotification: (type, payload) => postMessage({ type, payload }),

    sendRequest(type, payload) {
      lastRequestId += 1;
      return new Promise((resolve, reject) => {
        pendingRequests.set(lastRequestId, { resolve, reject });
        postMessage({ type, payload, requestId: lastRequestId });
      });
    },

    /** Calls `listener(payload)` on each notification of `type`. Returns the unsubscribe function. */
    subscribe(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    /** Returns the payload of the last notification of `type` that arrived, or null. */
    getLastPayload: (type) => lastPayloads.get(type) ?? null,

    receiveText(text) {
      const message = JSON.parse(text);
      if ('responseId' in message) settleRequest(message);
      else if ('requestId' in message) answerRequest(message);
      else callListeners(message);
    },
  };
}

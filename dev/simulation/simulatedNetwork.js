import { NetworkError } from '../../src/api/errors';

/**
 * Wraps a real apiClient so that each request waits for a network event. Only one request reaches
 * the server at a time, which makes a schedule deterministic. The live socket is always down.
 */
export function createSimulatedNetwork(realApiClient, { onPushResults }) {
  let exchanges = [];
  const lateExchanges = [];

  const interceptRequest =
    (sendRequest) =>
    (...parameters) =>
      new Promise((resolve, reject) => {
        exchanges.push({ send: () => sendRequest(...parameters), resolve, reject });
      });

  async function reachServer(exchange) {
    exchange.reply ??= exchange.send();
    await Promise.allSettled([exchange.reply]);
  }

  const eventHandlers = {
    async deliver(exchange) {
      await reachServer(exchange);
      exchange.resolve(exchange.reply);
    },
    async delayReply(exchange) {
      await reachServer(exchange);
      exchanges.push(exchange);
    },
    // The phone times out, and the request reaches the server later.
    delayRequest(exchange) {
      lateExchanges.push(exchange);
      exchange.reject(new NetworkError());
    },
    async loseReply(exchange) {
      await reachServer(exchange);
      exchange.reject(new NetworkError());
    },
    loseRequest: (exchange) => exchange.reject(new NetworkError()),
  };

  return {
    apiClient: {
      ...realApiClient,
      pullChanges: interceptRequest(realApiClient.pullChanges),
      pushOperations: interceptRequest(async (operations) => {
        const reply = await realApiClient.pushOperations(operations);
        onPushResults(reply.results);
        return reply;
      }),
      // An abort may come too late to stop an upload, so the signal is not passed on.
      uploadPhoto: interceptRequest((photoId, bytes) => realApiClient.uploadPhoto(photoId, bytes)),
      openLiveSocket: () => ({ close() {} }),
    },

    hasPendingRequest: () => exchanges.length > 0,

    /** Applies `eventName` to the oldest pending request. */
    runEvent: (eventName) => eventHandlers[eventName](exchanges.shift()),

    async deliverLateRequests() {
      for (const exchange of lateExchanges.splice(0)) await reachServer(exchange);
    },

    /** The requests of a killed process get no reply, but may still reach the server. */
    abandonRequests() {
      lateExchanges.push(...exchanges);
      exchanges = [];
    },
  };
}

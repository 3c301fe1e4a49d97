import type { SeededRandom } from '../../../server/dev/demo-profiles/seeded-random.ts';
import { createApiClient } from '../../src/api/api-client.ts';
import { createConnectionStore } from '../../src/api/connection-store.ts';
import { createChatClient } from '../../src/features/chat/delivery/chat-client.ts';
import type { KeyValueStore } from '../../src/platform/storage.ts';
import { openSignalConnection } from '../../src/realtime/signal-connection.ts';
import { createAccountStorage } from '../../src/storage/account-storage.ts';
import { createFakeNetwork } from '../harness/fake-network.ts';

const DROP_PROBABILITY = 0.2;

interface UnreliableChatAppOptions {
  serverUrl: string;
  member: { id: string; token: string };
  /** The only state that outlives `killApp`. */
  store: KeyValueStore;
  random: SeededRandom;
}

/** Runs the real chat client, API client and socket on a network that drops requests and responses. */
export function startUnreliableChatApp(options: UnreliableChatAppOptions) {
  const { serverUrl, member, store, random } = options;
  const network = createFakeNetwork(serverUrl);
  let isKilled = false;

  function injectFault(subject: string) {
    if (isKilled || random.generateBoolean(DROP_PROBABILITY)) {
      throw new TypeError(`the ${subject} was dropped`);
    }
  }
  async function fetchUnreliably(request: Request) {
    injectFault('request');
    const response = await fetch(request);
    const body = await response.text();
    injectFault('response');
    return new Response(body, response);
  }

  const chatClient = createChatClient({
    api: createApiClient({
      network: { apiUrl: serverUrl, fetch: fetchUnreliably },
      connectionStore: createConnectionStore(),
      token: member.token,
      // Without the API client's retries, every fault reaches the chat client.
      retryDelaysMs: [],
    }),
    storage: createAccountStorage(store, member.id),
    appVersion: '1.0.0',
    onMatchEnded: () => {},
    onUnreadCount: () => {},
  });
  const closeConnection = openSignalConnection(network, member.token, chatClient.handleEvent);
  const retryInterval = setInterval(chatClient.retryPendingWork, 5);

  return {
    chatClient,
    dropSocket: network.closeSockets,
    killApp() {
      isKilled = true;
      clearInterval(retryInterval);
      closeConnection();
    },
  };
}

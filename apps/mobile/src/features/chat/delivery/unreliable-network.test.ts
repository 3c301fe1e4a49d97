import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { SeededRandom } from '../../../../../server/dev/demo-profiles/seeded-random.ts';
import { waitUntil } from '../../../../../server/test/wait-until.ts';
import { setUpServer } from '../../../../test/harness/acceptance-server.ts';
import { createMemoryStore } from '../../../../test/harness/fake-storage.ts';
import { listStoredBodies } from '../../../../test/support/chat.ts';
import { startUnreliableChatApp } from '../../../../test/support/unreliable-chat-app.ts';
import { ignoreApiError } from './chat-client.ts';

const MESSAGE_COUNT = 1000;
const MAX_BACKLOG_COUNT = 10;
const RESTART_PROBABILITY = 0.02;
const SOCKET_LOSS_PROBABILITY = 0.02;
const TEST_TIMEOUT_MS = 300_000;

const server = setUpServer();
// Network timing varies, so sharing one generator would also vary the restarts between runs.
const random = new SeededRandom(1);
const networkRandom = new SeededRandom(2);
const runningPhones: ReturnType<typeof startPhone>[] = [];
afterEach(() => runningPhones.forEach(({ app }) => app.killApp()));

function startPhone(member: { id: string; name: string; token: string }, matchId: string) {
  const options = {
    serverUrl: server.url,
    member,
    store: createMemoryStore(),
    random: networkRandom,
  };
  const getConversation = () =>
    phone.app.chatClient.conversationStore.getState().conversations[matchId];
  const phone = {
    app: startUnreliableChatApp(options),
    sentBodies: [] as string[],
    countUnsent: (): number => phone.app.chatClient.outboxStore.getState().entries.length,
    /** The loaded history up to the cursor, oldest first. */
    listBodies(): string[] {
      const { match, messages = [] } = getConversation() ?? {};
      return messages
        .filter(({ sequence }) => match && sequence <= match.lastSequence)
        .flatMap((message) => (message.kind === 'text' ? message.body : []))
        .reverse();
    },
    sendNextMessage() {
      const body = `Message ${phone.sentBodies.length} from ${member.name}`;
      phone.sentBodies.push(body);
      phone.app.chatClient.sendMessage({ clientId: randomUUID(), matchId, body });
    },
    restartApp() {
      phone.app.killApp();
      phone.app = startUnreliableChatApp(options);
    },
    async loadWholeHistory() {
      while (getConversation()?.hasOlderMessages) {
        await phone.app.chatClient.loadOlderMessages(matchId).catch(ignoreApiError);
      }
    },
    isSynchronized: (): boolean => getConversation()?.match.lastSequence === MESSAGE_COUNT,
  };
  return phone;
}

test(
  '1,000 messages arrive once and in order through drops, socket loss and restarts',
  async () => {
    const { member, partner, matchId } = await server.createMatchedPair();
    runningPhones.push(startPhone(member, matchId), startPhone(partner, matchId));

    const historiesAtRestart: string[][] = [];

    for (let index = 0; index < MESSAGE_COUNT; index++) {
      const phone = random.pickItem(runningPhones);
      phone.sendNextMessage();
      // Unbounded, the loop would finish before most messages had met a restart.
      do {
        await setTimeout(1);
      } while (phone.countUnsent() > MAX_BACKLOG_COUNT);
      if (random.generateBoolean(SOCKET_LOSS_PROBABILITY)) {
        phone.app.dropSocket();
      }
      if (random.generateBoolean(RESTART_PROBABILITY)) {
        historiesAtRestart.push(phone.listBodies());
        phone.restartApp();
      }
    }
    await waitUntil(() =>
      runningPhones.every((phone) => phone.countUnsent() === 0 && phone.isSynchronized()),
    );

    const storedBodies = await listStoredBodies(server);
    expect(storedBodies).toHaveLength(MESSAGE_COUNT);
    for (const phone of runningPhones) {
      await phone.loadWholeHistory();
      expect(storedBodies.filter((body) => phone.sentBodies.includes(body))).toEqual(
        phone.sentBodies,
      );
      expect(phone.listBodies()).toEqual(storedBodies);
    }
    for (const history of historiesAtRestart) {
      const startIndex = storedBodies.indexOf(history[0]);
      expect(history).toEqual(storedBodies.slice(startIndex, startIndex + history.length));
    }
  },
  TEST_TIMEOUT_MS,
);

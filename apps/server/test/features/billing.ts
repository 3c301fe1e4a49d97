import type { DevicePlatform } from '@overlap/domain';
import type { BillingStatus } from '../../src/features/billing/schemas.ts';
import { createMember, type TestMember } from '../factories.ts';
import { createRecordingLogger } from '../recording-logger.ts';
import { startLoopbackAppStore } from '../stores/loopback-app-store.ts';
import { startLoopbackGooglePlay } from '../stores/loopback-google-play.ts';
import type { LoopbackStore, NotificationRequest } from '../stores/loopback-store.ts';
import { EXPIRES_AT } from '../stores/subscription-records.ts';
import { setUpTestServer, type TestServer } from '../test-server.ts';

export async function getBillingStatus(member: TestMember) {
  return (await member.get('/v1/billing/status')).json<BillingStatus>();
}

export async function isPremium(member: TestMember) {
  return (await getBillingStatus(member)).isPremium;
}

function bindStore<Loopback extends LoopbackStore>(
  server: TestServer,
  loopback: Loopback,
  storePlatform: DevicePlatform,
  name: string,
) {
  const submitPurchase = (member: TestMember, { purchaseToken }: { purchaseToken: string }) =>
    member.post('/v1/billing/purchases', { storePlatform, purchaseToken });
  const deliverNotification = ({ body, headers }: NotificationRequest) =>
    server.anonymous.post(`/v1/billing/notifications/${name}`, body, headers);

  return {
    ...loopback,
    name,
    storePlatform,
    submitPurchase,
    deliverNotification,
    sendNotification: async (subscriptionId: string) =>
      deliverNotification(await loopback.buildNotification(subscriptionId)),
    /** Creates a member with a submitted monthly purchase that expires at `EXPIRES_AT`. */
    async createSubscriber({ isBound = true } = {}) {
      const member = await createMember(server);
      const userId = isBound ? member.id : undefined;
      const purchase = await loopback.createPurchase({ userId, expiresAt: EXPIRES_AT });
      await submitPurchase(member, purchase);
      return { member, ...purchase };
    },
  };
}

/** Starts a server whose production store adapters connect to the loopback stores. */
export async function setUpBillingServer() {
  const appStore = await startLoopbackAppStore();
  const googlePlay = await startLoopbackGooglePlay();
  const { logger, logLines } = createRecordingLogger('trace');
  const server = await setUpTestServer({
    providers: { stores: { ios: appStore.store, android: googlePlay.store } },
    logger,
  });
  afterEach(() => {
    appStore.setFault(null);
    googlePlay.setFault(null);
  });
  afterAll(() => Promise.all([appStore.close(), googlePlay.close()]));
  return {
    server,
    logLines,
    appStore: bindStore(server, appStore, 'ios', 'app-store'),
    googlePlay: bindStore(server, googlePlay, 'android', 'google-play'),
  };
}

import { generateKeyPairSync, randomBytes, randomInt } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import type { SubscriptionPurchase } from '../../src/providers/stores/google-play/api-client.ts';
import { createGooglePlay } from '../../src/providers/stores/google-play/google-play.ts';
import type { GooglePlayOptions } from '../../src/providers/stores/google-play/options.ts';
import { exportPem } from '../loopback/credentials.ts';
import {
  buildDeveloperNotification,
  PACKAGE_NAME,
  type GooglePlayRecord,
} from './google-play-payloads.ts';
import { CLIENT_EMAIL, PUSH_KEY_ID, registerGooglePlayRoutes } from './google-play-routes.ts';
import { startLoopbackServer } from './loopback-server.ts';
import type {
  LoopbackStore,
  LoopbackStoreOptions,
  NotificationRequest,
  PurchaseInput,
} from './loopback-store.ts';
import { applyEvent, buildRecord, getRecord } from './subscription-records.ts';

export interface LoopbackGooglePlay extends LoopbackStore {
  /** The options of `store`, for creating an adapter that differs in some of them. */
  options: GooglePlayOptions;
  getAcknowledgementCount: (subscriptionId: string) => number;
  /** Overrides fields of the `subscriptionsv2.get` response, as for a pending or paused state. */
  setResponseOverrides: (subscriptionId: string, overrides: SubscriptionPurchase) => void;
  /** Makes the API answer 410, as it does 60 days after a subscription expires. */
  expirePurchaseToken: (subscriptionId: string) => void;
  /** Builds a signed request from developer notification fields and JWT claim overrides. */
  buildPushRequest: (notification: object, claims?: JWTPayload) => Promise<NotificationRequest>;
}

const PUSH_AUDIENCE = 'https://api.example.com/google-play-notifications';
const PUSH_EMAIL = 'pubsub-push@example.iam.gserviceaccount.com';

/** Starts the Play Developer API, the OAuth token endpoint and Google's JWKS on loopback. */
export async function startLoopbackGooglePlay(
  loopbackOptions: LoopbackStoreOptions = {},
): Promise<LoopbackGooglePlay> {
  const records = new Map<string, GooglePlayRecord>();
  const serviceAccountKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pushKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const publicKeys = {
    serviceAccount: serviceAccountKeyPair.publicKey,
    push: pushKeyPair.publicKey,
  };
  const server = await startLoopbackServer(
    (app) => registerGooglePlayRoutes(app, records, publicKeys),
    loopbackOptions,
  );
  const options: GooglePlayOptions = {
    ...server.httpOptions,
    packageName: PACKAGE_NAME,
    clientEmail: CLIENT_EMAIL,
    privateKey: exportPem(serviceAccountKeyPair.privateKey),
    pushAudience: PUSH_AUDIENCE,
    pushServiceAccountEmail: PUSH_EMAIL,
  };

  async function createPurchase(input?: Partial<PurchaseInput>, linkedPurchaseToken?: string) {
    const token = `${randomBytes(12).toString('hex')}.${randomBytes(90).toString('base64url')}`;
    records.set(token, {
      ...buildRecord(token, input),
      acknowledgementCount: 0,
      linkedPurchaseToken,
    });
    return { subscriptionId: token, purchaseToken: token };
  }

  async function buildPushRequest(
    notification: object,
    claims: JWTPayload = {},
    signingKey = pushKeyPair.privateKey,
  ) {
    const token = await new SignJWT({ ...buildPushClaims(), ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: PUSH_KEY_ID, typ: 'JWT' })
      .sign(signingKey);
    return { body: buildPushBody(notification), headers: { authorization: `Bearer ${token}` } };
  }

  return {
    store: createGooglePlay(options),
    options,
    createPurchase,
    changePlan: (id, plan) => {
      const replacedRecord = getRecord(records, id);
      applyEvent(replacedRecord, { type: 'expiry' });
      return createPurchase({ userId: replacedRecord.userId, ...plan }, id);
    },
    updateSubscription: (id, event) => applyEvent(getRecord(records, id), event),
    getAcknowledgementCount: (id) => getRecord(records, id).acknowledgementCount,
    setResponseOverrides: (id, overrides) => {
      getRecord(records, id).responseOverrides = overrides;
    },
    expirePurchaseToken: (id) => {
      getRecord(records, id).isTokenExpired = true;
    },
    buildPushRequest,
    buildNotification: (id) => buildPushRequest(buildDeveloperNotification(getRecord(records, id))),
    buildForgedNotification: (id) => {
      const notification = buildDeveloperNotification(getRecord(records, id));
      return buildPushRequest(notification, {}, serviceAccountKeyPair.privateKey);
    },
    buildTestNotification: () => buildPushRequest({ testNotification: { version: '1.0' } }),
    setFault: server.setFault,
    close: server.close,
  };
}

function buildPushClaims() {
  const issuedAt = Math.floor(Date.now() / 1000);
  return {
    iss: 'https://accounts.google.com',
    aud: PUSH_AUDIENCE,
    email: PUSH_EMAIL,
    email_verified: true,
    iat: issuedAt,
    exp: issuedAt + 3600,
  };
}

function buildPushBody(notification: object) {
  const json = JSON.stringify({
    version: '1.0',
    packageName: PACKAGE_NAME,
    eventTimeMillis: String(Date.now()),
    ...notification,
  });
  return {
    message: {
      messageId: String(randomInt(1e14, 2e14)),
      publishTime: new Date().toISOString(),
      data: Buffer.from(json).toString('base64'),
    },
    subscription: 'projects/example/subscriptions/play-notifications',
  };
}

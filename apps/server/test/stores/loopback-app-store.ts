import { randomInt, type KeyObject } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { createAppStore } from '../../src/providers/stores/app-store/app-store.ts';
import type { AppStoreOptions } from '../../src/providers/stores/app-store/options.ts';
import { generateSigningKey } from '../loopback/credentials.ts';
import {
  APP_APPLE_ID,
  buildAppIdentity,
  buildEventNotification,
  buildSignedStatus,
  buildTransaction,
  BUNDLE_ID,
  signNotification,
  type AppStoreRecord,
} from './app-store-payloads.ts';
import { createCertificateChain, type CertificateChain } from './certificate-chain.ts';
import { getBearerToken, startLoopbackServer } from './loopback-server.ts';
import type { LoopbackStore, LoopbackStoreOptions, PurchaseInput } from './loopback-store.ts';
import { applyEvent, buildRecord, getRecord } from './subscription-records.ts';

export interface LoopbackAppStore extends LoopbackStore {
  /** The options of `store`, for creating an adapter that differs in some of them. */
  options: AppStoreOptions;
  certificateChain: CertificateChain;
  createSandboxPurchase: LoopbackStore['createPurchase'];
}

const ISSUER_ID = '00000000-0000-4000-8000-000000000001';
const KEY_ID = 'LOOPBACK01';
const API_HOSTS = {
  Production: 'api.storekit.apple.com',
  Sandbox: 'api.storekit-sandbox.apple.com',
};

/** Starts the App Store Server API of both environments and an OCSP responder on loopback. */
export async function startLoopbackAppStore(
  loopbackOptions: LoopbackStoreOptions = {},
): Promise<LoopbackAppStore> {
  const records = new Map<string, AppStoreRecord>();
  const apiKeyPair = generateSigningKey('ES256');
  // The certificates contain the server's port, so the routes can only read the chain lazily.
  const server = await startLoopbackServer(
    (app) => registerRoutes(app, records, apiKeyPair.publicKey, () => chain),
    loopbackOptions,
  );
  const chain: CertificateChain = await createCertificateChain(`${server.origin}/ocsp`);
  const untrustedChain = await createCertificateChain(`${server.origin}/ocsp`);
  const options: AppStoreOptions = {
    ...server.httpOptions,
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    issuerId: ISSUER_ID,
    keyId: KEY_ID,
    privateKey: apiKeyPair.privateKey,
    rootCertificates: [chain.rootCertificate],
  };

  async function savePurchase(record: AppStoreRecord) {
    records.set(record.subscriptionId, record);
    const purchaseToken = await chain.signPayload(buildTransaction(record));
    return { subscriptionId: record.subscriptionId, purchaseToken };
  }

  function createPurchase(
    environment: AppStoreRecord['environment'],
    input?: Partial<PurchaseInput>,
  ) {
    const originalTransactionId = String(randomInt(1e14, 2e14));
    return savePurchase({ ...buildRecord(originalTransactionId, input), environment });
  }

  return {
    store: createAppStore(options),
    options,
    certificateChain: chain,
    createPurchase: (input) => createPurchase('Production', input),
    createSandboxPurchase: (input) => createPurchase('Sandbox', input),
    changePlan: (id, plan) => {
      const { userId, environment } = getRecord(records, id);
      const record = buildRecord(id, { userId, ...plan });
      return savePurchase({ ...record, environment, lastEventType: 'plan_change' });
    },
    updateSubscription: (id, event) => applyEvent(getRecord(records, id), event),
    buildNotification: (id) => buildEventNotification(getRecord(records, id), chain),
    buildForgedNotification: (id) => buildEventNotification(getRecord(records, id), untrustedChain),
    buildTestNotification: () =>
      signNotification(chain, { notificationType: 'TEST', data: buildAppIdentity('Production') }),
    setFault: server.setFault,
    close: server.close,
  };
}

function registerRoutes(
  app: FastifyInstance,
  records: Map<string, AppStoreRecord>,
  apiPublicKey: KeyObject,
  getChain: () => CertificateChain,
) {
  app.addContentTypeParser('application/ocsp-request', (_request, _body, done) => done(null));
  app.post<{ Params: { name: 'leaf' | 'intermediate' } }>('/ocsp/:name', (request, reply) =>
    reply.type('application/ocsp-response').send(getChain().ocspResponses[request.params.name]),
  );

  app.get<{ Params: { host: string; transactionId: string } }>(
    '/:host/inApps/v1/subscriptions/:transactionId',
    async (request, reply) => {
      if (!(await isValidApiToken(getBearerToken(request), apiPublicKey))) {
        return reply.code(401).send('Unauthenticated');
      }
      const record = records.get(request.params.transactionId);
      if (!record || API_HOSTS[record.environment] !== request.params.host) {
        return reply
          .code(404)
          .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      }
      const lastTransaction = {
        originalTransactionId: record.subscriptionId,
        ...(await buildSignedStatus(record, getChain())),
      };
      return {
        ...buildAppIdentity(record.environment),
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }],
      };
    },
  );
}

async function isValidApiToken(token: string, publicKey: KeyObject) {
  try {
    const { payload, protectedHeader } = await jwtVerify(token, publicKey, {
      algorithms: ['ES256'],
      typ: 'JWT',
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    });
    return protectedHeader.kid === KEY_ID && payload.bid === BUNDLE_ID;
  } catch {
    return false;
  }
}

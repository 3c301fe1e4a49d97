import { createPrivateKey } from 'node:crypto';
import { JWT } from 'google-auth-library';
import { classifyErrorResponse, classifyRequestError } from './fcm-failures.ts';
import { buildPayloadWithinLimit, PAYLOAD_TOO_LARGE_RESULT } from './payload-limit.ts';
import type { PushMessage, PushSender } from './push-sender.ts';

const DEFAULT_TIMEOUT_MS = 10_000;
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ANDROID_CHANNEL_ID = 'default';

export interface FcmPushSenderOptions {
  /** `https://fcm.googleapis.com` */
  url: string;
  /** `project_id` in the service account's key file. */
  projectId: string;
  /** `client_email` in the key file. */
  clientEmail: string;
  /** `private_key` in the key file. */
  privateKey: string;
  /** `token_uri` in the key file. */
  tokenUrl: string;
  timeoutMs?: number;
}

export function createFcmPushSender({
  url,
  projectId,
  clientEmail,
  privateKey,
  tokenUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: FcmPushSenderOptions): PushSender {
  assertValidPrivateKey(privateKey);
  const sendUrl = new URL(`/v1/projects/${projectId}/messages:send`, url);
  const authClient = new JWT({
    email: clientEmail,
    key: privateKey,
    scopes: MESSAGING_SCOPE,
    transporterOptions: {
      timeout: timeoutMs,
      retryConfig: { retry: 0 },
      // The client requests only access tokens, and has no option for their URL.
      fetchImplementation: (_defaultTokenUrl, request) => fetch(tokenUrl, request),
    },
  });

  return {
    async sendPush(deviceToken, message) {
      const payload = buildPayloadWithinLimit(message, buildFcmPayload);
      if (payload === undefined) {
        return PAYLOAD_TOO_LARGE_RESULT;
      }
      try {
        const { token: accessToken } = await authClient.getAccessToken();
        const response = await fetch(sendUrl, {
          method: 'POST',
          headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
          body: JSON.stringify({ message: { token: deviceToken, ...payload } }),
          signal: AbortSignal.timeout(timeoutMs),
        });
        // A proxy's error page is not JSON, but its status still classifies the failure.
        const responseBody: unknown = await response.json().catch(() => undefined);
        return response.ok ? { status: 'sent' } : classifyErrorResponse(response, responseBody);
      } catch (error) {
        return classifyRequestError(error);
      }
    },

    // The global fetch owns the connections.
    async close() {},
  };
}

/** google-auth-library would report a malformed key only at the first push. */
function assertValidPrivateKey(privateKey: string): void {
  try {
    createPrivateKey(privateKey);
  } catch (error) {
    throw new RangeError('FCM privateKey is not a PEM private key', { cause: error });
  }
}

/**
 * expo-notifications parses `data.body` into `content.data`. After a tap on a notification that
 * Android displayed, it can read only `data`, so `data` repeats the fields of `notification`.
 */
function buildFcmPayload({ title, body, data, collapseKey }: PushMessage): object {
  return {
    notification: { title, body },
    data: {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: ANDROID_CHANNEL_ID,
      tag: collapseKey,
    },
    android: {
      priority: 'HIGH',
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: collapseKey },
    },
  };
}

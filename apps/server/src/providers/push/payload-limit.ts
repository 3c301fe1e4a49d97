import type { PushMessage, PushResult } from './push-sender.ts';

const MAX_PAYLOAD_BYTES = 4_096;

export const PAYLOAD_TOO_LARGE_RESULT: PushResult = {
  status: 'rejected',
  reason: `payload exceeds ${MAX_PAYLOAD_BYTES} bytes after truncating body`,
};

/**
 * Builds the payload with the longest prefix of `message.body` for which its JSON fits the limit.
 * Returns undefined if the other fields alone exceed the limit.
 */
export function buildPayloadWithinLimit(
  message: PushMessage,
  buildPayload: (message: PushMessage) => object,
): object | undefined {
  const completePayload = buildPayload(message);
  if (isWithinLimit(completePayload)) {
    return completePayload;
  }

  // Subtracting the excess bytes would miscount: JSON escapes characters, and FCM has body twice.
  const codePoints = Array.from(message.body);
  let longestPayload: object | undefined;
  let minLength = 0;
  let maxLength = codePoints.length;
  while (minLength <= maxLength) {
    const length = Math.floor((minLength + maxLength) / 2);
    const payload = buildPayload({ ...message, body: `${codePoints.slice(0, length).join('')}…` });
    if (isWithinLimit(payload)) {
      longestPayload = payload;
      minLength = length + 1;
    } else {
      maxLength = length - 1;
    }
  }
  return longestPayload;
}

function isWithinLimit(payload: object): boolean {
  return Buffer.byteLength(JSON.stringify(payload)) <= MAX_PAYLOAD_BYTES;
}

import * as fc from 'fast-check';
import { buildPushMessage } from '../../../test/loopback/push-message.ts';
import { buildPayloadWithinLimit } from './payload-limit.ts';

// The JSON of the payload `[body]` adds two brackets and two quotes.
const MAX_BODY_BYTES = 4_096 - 4;
const ELLIPSIS_BYTES = 3;

function buildPayload(body: string) {
  return buildPayloadWithinLimit(buildPushMessage({ body }), (message) => [message.body]);
}

test('keeps a body whose payload is exactly 4,096 bytes', () => {
  const body = 'a'.repeat(MAX_BODY_BYTES);

  expect(buildPayload(body)).toEqual([body]);
});

test('truncates a body that is one byte too long', () => {
  const expectedBody = `${'a'.repeat(MAX_BODY_BYTES - ELLIPSIS_BYTES)}…`;

  expect(buildPayload('a'.repeat(MAX_BODY_BYTES + 1))).toEqual([expectedBody]);
});

test('does not split a surrogate pair', () => {
  expect(buildPayload('😀'.repeat(2_000))).toEqual([`${'😀'.repeat(1_022)}…`]);
});

test('fills the limit to within one escaped character for any long body', async () => {
  await fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', 'é', '語', '😀', '"', '\u0001'), minLength: 1 }),
      (text) => {
        const byteCount = Buffer.byteLength(JSON.stringify(buildPayload(text.repeat(4_096))));

        expect(byteCount).toBeLessThanOrEqual(4_096);
        expect(byteCount).toBeGreaterThan(4_096 - '\\u0001'.length);
      },
    ),
    { seed: 1 },
  );
});

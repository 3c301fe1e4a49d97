import { setUpTestServer, startTestServer } from '../../test/test-server.ts';
import { getAddressKey } from './rate-limiter.ts';

const CODE_LIMIT_PER_IDENTIFIER = 10;

const server = await setUpTestServer({ isRateLimited: true });

test('enforces one limit on concurrent requests to two servers', async () => {
  const otherServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    isRateLimited: true,
  });

  const responses = await Promise.all(
    [server, otherServer].flatMap(({ anonymous }) =>
      Array.from({ length: CODE_LIMIT_PER_IDENTIFIER }, () =>
        anonymous.post('/v1/auth/codes', { identifier: 'ana@example.com' }),
      ),
    ),
  );
  await otherServer.close();

  const responsesByStatus = Map.groupBy(responses, ({ statusCode }) => statusCode);
  expect(responsesByStatus.get(204)).toHaveLength(CODE_LIMIT_PER_IDENTIFIER);
  expect(responsesByStatus.get(429)).toHaveLength(CODE_LIMIT_PER_IDENTIFIER);
});

test.each([
  ['203.0.113.7:4711', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['1:2:3:4::5', '1:2:3:4'],
  ['[1:2:3:4::6]:4711', '1:2:3:4'],
  ['_hidden', 'unknown'],
])('client address %s has key %s', (clientAddress, expectedKey) => {
  expect(getAddressKey(clientAddress)).toBe(expectedKey);
});

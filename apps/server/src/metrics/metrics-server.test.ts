import { createMatchedPair, createMember } from '../../test/factories.ts';
import { sendText } from '../../test/features/chat.ts';
import { registerDevice } from '../../test/features/notifications.ts';
import { createHttpClient } from '../../test/http-client.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import { connectSocket } from '../../test/test-socket.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { createApp } from '../app.ts';
import { createPool } from '../database/database.ts';
import { closeDependencies, createDependencies } from '../dependencies.ts';
import { startWorker } from '../jobs/worker.ts';
import { createLogger } from '../logger.ts';
import { createMetricsServer } from './metrics-server.ts';

const server = await setUpTestServer();
// The test server already listens, so it accepts no further hook.
const dependencies = createDependencies({
  ...server.dependencies,
  logger: createLogger('silent'),
  poolConfig: { connectionString: server.databaseUrl },
});
const app = await createApp(dependencies);
const apiMetricsServer = createMetricsServer(dependencies, app);
const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close().then(() => closeDependencies(dependencies)));

async function getMetrics(metricsServer = apiMetricsServer) {
  return (await metricsServer.inject('/metrics')).body;
}

test('labels request durations with the route, without its ids', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await createHttpClient(app, member.token).get(`/v1/matches/${matchId}`);
  await app.inject(`/unknown/${matchId}`);

  const metrics = await getMetrics();
  expect(metrics).toContain(
    'duration_seconds_count{method="GET",route="/v1/matches/:matchId",status_code="200"} 1',
  );
  expect(metrics).not.toContain(matchId);
});

test('counts open sockets', async () => {
  await connectSocket(apiUrl, (await createMember(server)).token);

  expect(await getMetrics()).toContain('overlap_sockets 1');
});

test("counts the pool's busy connections", async () => {
  expect(await getMetrics()).toMatch(/overlap_database_connections\{state="busy"\} [1-9]/);
});

test('counts due jobs by task', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await registerDevice(partner);

  await sendText(member, matchId, 'Hello');

  expect(await getMetrics()).toContain('overlap_jobs{task="send_push",state="due"} 1');
});

test("counts a worker's failed attempts", async () => {
  const worker = await startWorker(dependencies);
  const metricsServer = createMetricsServer(dependencies, undefined, worker);

  await dependencies.pool.query(`select enqueue_job('send_push', '"invalid"', null, 1, null)`);
  await waitUntil(async () => (await getMetrics(metricsServer)).includes('state="failed"} 1'));
  await worker.stop();

  expect(await getMetrics(metricsServer)).toContain(
    'overlap_job_failures_total{task="send_push"} 1',
  );
});

test('serves the other metrics while the queue cannot be read', async () => {
  const pool = createPool({ connectionString: server.databaseUrl }, dependencies.logger);
  await pool.end();

  const metrics = await getMetrics(createMetricsServer({ ...dependencies, pool }));

  expect(metrics).toContain('overlap_database_connections{state="busy"} 0');
});

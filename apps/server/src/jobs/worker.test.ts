import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { setUpTestServer } from '../../test/test-server.ts';
import { waitUntil } from '../../test/wait-until.ts';
import { createPool } from '../database/database.ts';
import { createLogger } from '../logger.ts';
import { recordHeartbeat, unlockAbandonedJobs } from './heartbeat.ts';
import { startWorker } from './worker.ts';

const server = await setUpTestServer({ logger: createLogger('silent') });
const { pool, logger } = server.dependencies;
// With one shared pool, the test's own query could receive a connection that was just terminated.
const workerPool = createPool({ connectionString: server.databaseUrl, max: 6 }, logger);
afterAll(() => workerPool.end());

// graphile-worker prints a fetch that fails while it stops, without using its logger.
jest.spyOn(console, 'trace').mockReturnValue();
afterEach(() => pool.query('delete from graphile_worker._private_jobs'));

function enqueueCleanupJob() {
  return pool.query(`select graphile_worker.add_job('delete_expired_credentials')`);
}

/** Returns the id of the worker that holds the lock. No public function can backdate a lock. */
async function insertLockedJob(lockAge: string) {
  const workerId = randomUUID();
  await enqueueCleanupJob();
  await pool.query(
    'update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval',
    [workerId, lockAge],
  );
  return workerId;
}

async function getLockHolder() {
  return (await pool.query('select locked_by from graphile_worker.jobs')).rows[0].locked_by;
}

async function countJobs() {
  return (await pool.query('select from graphile_worker.jobs')).rowCount;
}

/** Terminates the connection of the next `statementType` on a job. A sequence survives rollback. */
function terminateNextStatement(statementType: string) {
  return pool.query(`
    create sequence ${statementType}_count;
    create function terminate_${statementType}() returns trigger language plpgsql as $$
    begin
      perform pg_terminate_backend(pg_backend_pid()) where nextval('${statementType}_count') = 1;
      return null;
    end $$;
    create trigger terminate_${statementType} after ${statementType} on graphile_worker._private_jobs
      for each row execute function terminate_${statementType}()
  `);
}

async function runWorkerUntilIdle() {
  const worker = await startWorker({ ...server.dependencies, pool: workerPool });
  await waitUntil(async () => (await countJobs()) === 0, 100_000).finally(worker.stop);
}

test('unlocks the job of a worker whose heartbeat has expired', async () => {
  await recordHeartbeat(pool, await insertLockedJob('1 minute'));
  await pool.query(`update worker_heartbeats set recorded_at = now() - interval '1 minute'`);

  await unlockAbandonedJobs(pool);

  expect(await getLockHolder()).toBeNull();
});

test('keeps the lock of a long job whose worker is alive', async () => {
  const workerId = await insertLockedJob('1 hour');
  await recordHeartbeat(pool, workerId);

  await unlockAbandonedJobs(pool);

  expect(await getLockHolder()).toBe(workerId);
});

test('keeps the lock of a worker that has not recorded its first heartbeat', async () => {
  const workerId = await insertLockedJob('0 seconds');

  await unlockAbandonedJobs(pool);

  expect(await getLockHolder()).toBe(workerId);
});

test("completes a killed worker's job", async () => {
  await insertLockedJob('1 minute');

  await runWorkerUntilIdle();

  expect(await countJobs()).toBe(0);
});

test('resumes after losing its connection while it fetches a job', async () => {
  await enqueueCleanupJob();
  await terminateNextStatement('update');

  await runWorkerUntilIdle();

  expect(await countJobs()).toBe(0);
});

test('resumes after losing its connection while it completes a job', async () => {
  await terminateNextStatement('delete');
  const worker = await startWorker({ ...server.dependencies, pool: workerPool });
  const restart = new Promise((resolve) => worker.events.once('pool:create', resolve));
  await Promise.all(Array.from({ length: 20 }, enqueueCleanupJob));
  await restart;

  const success = new Promise((resolve) => worker.events.once('job:success', resolve));
  await enqueueCleanupJob();

  await expect(success.finally(worker.stop)).resolves.toHaveProperty('job.attempts', 1);
});

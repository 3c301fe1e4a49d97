import type { Pool } from 'pg';
import type { Dependencies } from '../dependencies.ts';

const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = '30 seconds';

// Heartbeats use PostgreSQL's clock, as `locked_at` does, so that clock skew expires no worker.
export async function recordHeartbeat(pool: Pool, workerId: string): Promise<void> {
  await pool.query(
    `insert into worker_heartbeats (worker_id, recorded_at) values ($1, now())
     on conflict (worker_id) do update set recorded_at = now()`,
    [workerId],
  );
}

/** graphile-worker itself unlocks the jobs of a killed worker only after 4 hours. */
export async function unlockAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query('delete from worker_heartbeats where recorded_at < now() - $1::interval', [
    HEARTBEAT_TIMEOUT,
  ]);
  // The condition on `locked_at` excludes a new worker that has not recorded a heartbeat yet.
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
     where locked_at < now() - $1::interval
       and locked_by not in (select worker_id from worker_heartbeats)
     having count(*) > 0`,
    [HEARTBEAT_TIMEOUT],
  );
}

/** Keeps the locks of `workerId` and releases those of expired ones. Returns the stop function. */
export function startHeartbeat({ pool, logger }: Dependencies, workerId: string): () => void {
  const interval = setInterval(() => {
    recordHeartbeat(pool, workerId)
      .then(() => unlockAbandonedJobs(pool))
      .catch((error: unknown) => logger.warn({ error }, 'worker heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(interval);
}

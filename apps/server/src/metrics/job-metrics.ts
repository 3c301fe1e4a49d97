import { Counter, Gauge, type Registry } from 'prom-client';
import type { Dependencies } from '../dependencies.ts';
import type { Worker } from '../jobs/worker.ts';

interface JobCount {
  task: string;
  state: string;
  count: number;
}

// Replacing a running job by its key also exhausts its attempts, without an error.
const JOB_COUNT_QUERY = `
  select task_identifier as task, count(*)::integer,
    case
      when locked_at is not null then 'running'
      when attempts >= max_attempts and last_error is null then 'replaced'
      when attempts >= max_attempts then 'failed'
      when run_at <= now() then 'due'
      when attempts > 0 then 'retrying'
      else 'scheduled'
    end as state
  from graphile_worker.jobs group by task, state
`;

export function registerQueueMetrics(registry: Registry, { pool, logger }: Dependencies): void {
  new Gauge({
    name: 'overlap_jobs',
    help: 'Jobs in the queue that all processes share.',
    labelNames: ['task', 'state'],
    registers: [registry],
    async collect() {
      // A rejection would fail the whole scrape whenever the database is unreachable.
      const { rows } = await pool.query<JobCount>(JOB_COUNT_QUERY).catch((error: unknown) => {
        logger.warn({ error }, 'job metrics are unavailable');
        return { rows: [] };
      });
      this.reset();
      for (const { task, state, count } of rows) {
        this.set({ task, state }, count);
      }
    },
  });
}

export function registerWorkerMetrics(registry: Registry, worker: Worker): void {
  const failureCount = new Counter({
    name: 'overlap_job_failures_total',
    help: 'Job attempts that failed in this process.',
    labelNames: ['task'],
    registers: [registry],
  });
  worker.events.on('job:error', ({ job }) => failureCount.inc({ task: job.task_identifier }));
}

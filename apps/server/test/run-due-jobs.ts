import { runOnce, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../src/dependencies.ts';
import { buildRunnerOptions } from '../src/jobs/worker.ts';

/**
 * Runs every job that is due by the test clock, and the due jobs that those enqueue.
 * Rejects with the first error that a job throws.
 */
export async function runDueJobs(dependencies: Dependencies): Promise<void> {
  const { taskList = {}, ...runnerOptions } = buildRunnerOptions(dependencies);
  const jobResults: unknown[] = [];
  const recordingTaskList: TaskList = {};
  for (const [name, task] of Object.entries(taskList)) {
    recordingTaskList[name] = (payload, helpers) => {
      const jobResult = task?.(payload, helpers);
      jobResults.push(jobResult);
      return jobResult;
    };
  }

  // The queue compares `run_at` with PostgreSQL's clock, which the test clock does not move.
  await dependencies.pool.query(
    `select graphile_worker.reschedule_jobs(
       array(select id from graphile_worker.jobs where run_at between now() and $1), run_at => now()
     )`,
    [dependencies.clock.getCurrentTime()],
  );
  await runOnce({ ...runnerOptions, taskList: recordingTaskList });
  await Promise.all(jobResults);
  if (jobResults.length > 0) {
    await runDueJobs(dependencies);
  }
}

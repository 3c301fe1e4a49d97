import { sql } from 'kysely';
import type { z } from 'zod';
import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';

const DEFAULT_MAX_ATTEMPT_COUNT = 25;

export interface JobDefinition<Payload> {
  name: string;
  /** Payloads hold ids, never private text. */
  payloadSchema: z.ZodType<Payload>;
  maxAttemptCount?: number;
}

/** A handler must be idempotent: a job can run again after it succeeded. */
export interface JobHandler {
  name: string;
  /** A five-field cron expression in UTC, for a recurring job. */
  schedule?: string;
  run: (dependencies: Dependencies, payload: unknown) => Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A pending job with the same key is replaced. */
  key?: string;
}

/** Enqueues the job in `transaction`, so that it exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  transaction: Transaction,
  { name, maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT }: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  { runAt, key }: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select enqueue_job(
      ${name}, ${JSON.stringify(payload)}, ${runAt ?? null}, ${maxAttemptCount}, ${key ?? null}
    )
  `.execute(transaction);
}

/** Like `enqueueJob`, with one query for all of `payloads`. */
export async function enqueueJobs<Payload>(
  transaction: Transaction,
  { name, maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT }: JobDefinition<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  await sql`
    select enqueue_job(${name}, payload, null, ${maxAttemptCount}, null)
    from json_array_elements(${JSON.stringify(payloads)}) as payload
  `.execute(transaction);
}

export function createJobHandler<Payload>(
  { name, payloadSchema }: JobDefinition<Payload>,
  run: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): JobHandler {
  return { name, run: (dependencies, payload) => run(dependencies, payloadSchema.parse(payload)) };
}

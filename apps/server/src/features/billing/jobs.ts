import type { JobHandler } from '../../jobs/job.ts';

export const billingJobHandlers: JobHandler[] = [];

import type { JobHandler } from '../../jobs/job.ts';

export const datePlanJobHandlers: JobHandler[] = [];

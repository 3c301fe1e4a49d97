import type { JobHandler } from '../../jobs/job.ts';

export const telemetryJobHandlers: JobHandler[] = [];

import { z } from 'zod';
import { createJobHandler, type JobDefinition, type JobHandler } from '../../jobs/job.ts';

/** A job deletes the file, so that a rolled-back transaction cannot leave a row without one. */
export const deleteFileJob: JobDefinition<{ fileKey: string }> = {
  name: 'delete_file',
  payloadSchema: z.object({ fileKey: z.string() }),
};

export const photoJobHandlers: JobHandler[] = [
  createJobHandler(deleteFileJob, ({ providers }, { fileKey }) =>
    providers.fileStorage.deleteFile(fileKey),
  ),
];

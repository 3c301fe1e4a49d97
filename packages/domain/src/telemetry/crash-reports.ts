import { z } from 'zod';
import { DEVICE_PLATFORMS } from '../protocol.ts';

const MAX_FRAME_COUNT = 20;
const MAX_STACK_LINE_LENGTH = 1000;

// Hermes prints `at name (address at path:line:column)`, without `address at` for source code.
const STACK_LINE_PATTERN = /^\s+at (\S+) \((?:address at )?(.+):(\d+):(\d+)\)$/;

// These allowlists exclude sentences and terminal control characters.
const errorNameSchema = z.string().regex(/^[\w$]{1,60}$/);
const stackFrameSchema = z.string().regex(/^[\w$.<>?#]{1,80}@[\w.-]{1,60}:\d{1,9}:\d{1,9}$/);

/** It has no error message, which can quote private text, and no user id. */
export const crashReportSchema = z.object({
  platform: z.enum(DEVICE_PLATFORMS),
  appVersion: z.string().regex(/^[\w.+-]{1,32}$/),
  isFatal: z.boolean(),
  errorName: errorNameSchema,
  /** Innermost first, each as `function@file:line:column`. */
  stackFrames: z.array(stackFrameSchema).max(MAX_FRAME_COUNT),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

function parseStackLine(line: string): string | undefined {
  const match = STACK_LINE_PATTERN.exec(line.slice(0, MAX_STACK_LINE_LENGTH));
  if (!match) {
    return undefined;
  }
  const [, functionName, location = '', lineNumber, columnNumber] = match;
  // On iOS, the directory contains a UUID that identifies the installation.
  const fileName = location.replace(/\?.*/, '').split('/').pop();
  const frame = `${functionName}@${fileName}:${lineNumber}:${columnNumber}`;
  return stackFrameSchema.safeParse(frame).data;
}

/** Extracts the parts of a thrown value that locate the fault in the code. */
export function summarizeError(error: unknown): Pick<CrashReport, 'errorName' | 'stackFrames'> {
  if (!(error instanceof Error)) {
    return { errorName: typeof error, stackFrames: [] };
  }
  // `stack` starts with the message, whose lines could resemble frames.
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    errorName: errorNameSchema.safeParse(error.name).data ?? 'Error',
    stackFrames: stackLines.flatMap((line) => parseStackLine(line) ?? []).slice(0, MAX_FRAME_COUNT),
  };
}

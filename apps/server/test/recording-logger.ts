import type { LevelWithSilent } from 'pino';
import { createLogger } from '../src/logger.ts';

export function createRecordingLogger(level: LevelWithSilent) {
  const logLines: string[] = [];
  return { logLines, logger: createLogger(level, { write: (line) => logLines.push(line) }) };
}

import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { REQUIRED_ENVIRONMENT } from './environment.ts';

const PRODUCTION_ENTRY = new URL('../../src/main.ts', import.meta.url);

export type ServiceProcess = ReturnType<typeof spawnService>;

/** Starts `entry` as a child process on free loopback ports. It inherits no setting. */
export function spawnService(environment: NodeJS.ProcessEnv, entry = PRODUCTION_ENTRY) {
  const child = spawn(process.execPath, [fileURLToPath(entry)], {
    env: {
      ...REQUIRED_ENVIRONMENT,
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '0',
      ...environment,
    },
  });
  const logLines: string[] = [];
  const urls = Promise.withResolvers<{ apiUrl: string; metricsUrl: string }>();
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"service started"')) {
        urls.resolve(JSON.parse(line));
      }
    });
  }
  const exitCode = new Promise<number | null>((resolve) => child.once('close', resolve));

  async function rejectOnExit(): Promise<never> {
    throw new Error(
      `service exited with code ${await exitCode}:\n${logLines.slice(-5).join('\n')}`,
    );
  }

  return {
    logLines,
    /** Resolves with the exit code, or with null if a signal ended the process. */
    waitForExit: () => exitCode,
    waitForStart: () => Promise.race([urls.promise, rejectOnExit()]),
    stop: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exitCode;
    },
  };
}

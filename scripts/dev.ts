import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';
import { createDatabaseIfMissing } from '../apps/server/dev/database-server.ts';
import { DEMO_ACCOUNT_IDENTIFIERS } from '../apps/server/dev/demo/identifiers.ts';
import { DEVELOPMENT_PORT } from '../apps/server/dev/settings.ts';
import { getDatabaseUrl } from '../apps/server/src/config/database-url.ts';
import { runEntryPoint } from '../apps/server/src/run-entry-point.ts';

const METRO_PORT = Number(process.env.METRO_PORT || 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);
const POLL_INTERVAL_MS = 250;

const EXPO_COMMAND = ['expo start', ...process.argv.slice(2)].join(' ');
const EXPO_ENVIRONMENT = {
  EXPO_PUBLIC_API_PORT: String(DEVELOPMENT_PORT),
  // Otherwise Expo needs its servers to start, and writes a tsconfig.json beside each dev entry.
  EXPO_OFFLINE: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

const COMMANDS: ConcurrentlyCommandInput[] = [
  { name: 'api', command: 'node apps/server/dev/main.ts' },
  {
    name: 'phone',
    command: `${EXPO_COMMAND} --dev-client --port ${METRO_PORT}`,
    cwd: 'apps/mobile/dev/phone',
    env: EXPO_ENVIRONMENT,
  },
  {
    name: 'preview',
    command: `${EXPO_COMMAND} --port ${PREVIEW_PORT}`,
    cwd: 'apps/mobile/dev/preview',
    env: EXPO_ENVIRONMENT,
  },
];

async function assertPortAvailable(variableName: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot listen on port ${port} (${code}). Stop the process that uses it, or set ${variableName} to a free port.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}

async function waitUntilAvailable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) {
    // An unreferenced timer lets this process exit when a command fails during start-up.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((networkInterface) => networkInterface?.family === 'IPv4' && !networkInterface.internal);
  return lanInterface?.address ?? 'localhost';
}

async function printInstructionsWhenReady(): Promise<void> {
  await waitUntilAvailable(`http://127.0.0.1:${DEVELOPMENT_PORT}/healthz`);
  await waitUntilAvailable(`http://127.0.0.1:${METRO_PORT}/status`);
  await waitUntilAvailable(`http://127.0.0.1:${PREVIEW_PORT}/status`);
  const metroUrl = `http://${getLanAddress()}:${METRO_PORT}`;
  const { member, premium, moderator } = DEMO_ACCOUNT_IDENTIFIERS;
  console.log(`
${renderUnicodeCompact(`exp+overlap://?__expo_url=${encodeURIComponent(metroUrl)}`)}

Phone     Scan the QR code, or enter ${metroUrl} in the development build.
          To install that build, see docs/development.md.
Browser   http://localhost:${PREVIEW_PORT} (the first load waits for the bundle)

Sign in with any email address to create an account, or with a demo account:
  ${member}      free, with matches, likes and dates
  ${premium}     the same, with Premium
  ${moderator}   approves new members' photos

No email is sent. The code appears below, as "Sign-in code for …". Press Ctrl-C to stop.
`);
}

await runEntryPoint(async () => {
  await assertPortAvailable('PORT', DEVELOPMENT_PORT);
  await assertPortAvailable('METRO_PORT', METRO_PORT);
  await assertPortAvailable('PREVIEW_PORT', PREVIEW_PORT);
  await createDatabaseIfMissing(getDatabaseUrl(process.env));

  console.log('Starting the API and Metro. The first start also seeds the demo data.');
  const { result } = concurrently(COMMANDS, { killOthersOn: ['success', 'failure'] });
  void printInstructionsWhenReady();
  // concurrently has already printed which command failed.
  await result.catch(() => process.exit(1));
});

import { spawnSync } from 'node:child_process';
import { queryDatabaseServer } from '../apps/server/dev/database-server.ts';
import { getDatabaseUrl } from '../apps/server/src/config/database-url.ts';
import { runEntryPoint } from '../apps/server/src/run-entry-point.ts';

const JEST_PATH = 'node_modules/jest/bin/jest.js';

// The server's tests need Jest's ES module runtime. Under it, React Native's libraries would
// import every lazy export of react-native, including those that need a device.
const JEST_COMMANDS = [
  [
    '--experimental-vm-modules',
    '--disable-warning=ExperimentalWarning',
    // Apple's store client imports the deprecated punycode module.
    '--disable-warning=DEP0040',
    JEST_PATH,
  ],
  [JEST_PATH, '--config', 'apps/mobile/jest.config.js'],
];

// Jest would report an unreachable database twice, each time with a stack trace.
await runEntryPoint(async () => {
  await queryDatabaseServer(getDatabaseUrl(process.env), 'select');
});

for (const command of JEST_COMMANDS) {
  const commandArguments = [...command, '--passWithNoTests', ...process.argv.slice(2)];
  if (spawnSync(process.execPath, commandArguments, { stdio: 'inherit' }).status !== 0) {
    process.exitCode = 1;
  }
}

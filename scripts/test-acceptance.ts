import { spawnSync } from 'node:child_process';

const commandArguments = process.argv.slice(2);
const options = commandArguments.filter((argument) => argument.startsWith('-'));
const patterns = commandArguments
  .filter((argument) => !argument.startsWith('-'))
  .map((pattern) => pattern.replace(/.*acceptance\//, ''));

// Jest joins several patterns with "or", so the directory must be part of the one pattern.
const { status } = spawnSync(
  process.execPath,
  [
    'node_modules/jest/bin/jest.js',
    `test/acceptance/.*(${patterns.join('|')})`,
    '--config=apps/mobile/jest.config.js',
    ...options,
  ],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;

import { runAdminCommand } from '../run-admin-command.ts';
import type { TestServer } from '../test-server.ts';

/** Adds an ad with the operator command, and returns its id. */
export async function addAd(server: TestServer, overrides: Record<string, string> = {}) {
  const options = {
    title: 'Pottery for two',
    body: 'An evening at the wheel, clay included.',
    link: 'https://pottery.example.com/classes',
    ...overrides,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { text } = await runAdminCommand(server, 'add-ad', ...flags);
  return text.replace(/^Added ad (.+)\.$/, '$1');
}

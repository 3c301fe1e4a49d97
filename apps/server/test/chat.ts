import { randomUUID } from 'node:crypto';
import type { TestMember } from './factories.ts';

export function sendText(
  sender: TestMember,
  matchId: string,
  body: string,
  overrides: { clientId?: string; isWarningConfirmed?: boolean } = {},
) {
  const input = { clientId: randomUUID(), body, ...overrides };
  return sender.post(`/v1/matches/${matchId}/messages`, input);
}

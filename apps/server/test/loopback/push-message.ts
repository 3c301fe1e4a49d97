import type { PushMessage } from '../../src/providers/push/push-sender.ts';

export function buildPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    title: 'Overlap',
    body: 'You have a new message.',
    data: { event: 'new_message' },
    collapseKey: 'match-1',
    ...overrides,
  };
}

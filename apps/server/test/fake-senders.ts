import type { CodeSender } from '../src/providers/code-sender/code-sender.ts';
import type { PushMessage, PushResult, PushSender } from '../src/providers/push/push-sender.ts';

export interface FakeCodeSender extends CodeSender {
  /** Returns the latest code sent to the normalized `identifier`. */
  getCode: (identifier: string) => string;
}

export function createFakeCodeSender(): FakeCodeSender {
  const codes = new Map<string, string>();
  return {
    async sendCode(identifier, code) {
      codes.set(identifier, code);
    },
    getCode(identifier) {
      const code = codes.get(identifier);
      if (!code) {
        throw new Error(`no code was sent to identifier ${identifier}`);
      }
      return code;
    },
  };
}

export interface FakePushSender extends PushSender {
  /** Every attempt, oldest first. */
  pushes: (PushMessage & { deviceToken: string })[];
  /** Each attempt takes the first result. When none is left, attempts succeed. */
  queuedResults: PushResult[];
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    pushes: [],
    queuedResults: [],
    async sendPush(deviceToken, message) {
      sender.pushes.push({ ...message, deviceToken });
      return sender.queuedResults.shift() ?? { status: 'sent' };
    },
    async close() {},
  };
  return sender;
}

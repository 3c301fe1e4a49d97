import type { CodeSender } from '../src/providers/code-sender/code-sender.ts';
import type { PushSender } from '../src/providers/push/push-sender.ts';

export const loggingCodeSender: CodeSender = {
  sendCode: async (identifier, code) => console.log(`Sign-in code for ${identifier}: ${code}`),
};

export const loggingPushSender: PushSender = {
  async sendPush(_deviceToken, { title, body }) {
    console.log(`Push: ${title}: ${body}`);
    return { status: 'sent' };
  },
  close: async () => {},
};

import { buildCodeMessage } from './code-message.ts';

test('states the code and its expiry in neutral words', () => {
  expect(buildCodeMessage('042917')).toEqual({
    subject: 'Your Overlap verification code',
    text: "Your Overlap verification code is 042917.\nIt expires in 10 minutes. Don't share it with anyone.",
  });
});

test('fits in one GSM-7 SMS segment', () => {
  expect(buildCodeMessage('042917').text).toMatch(/^[A-Za-z0-9 .,:'\n-]{1,160}$/);
});

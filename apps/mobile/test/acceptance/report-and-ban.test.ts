import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp } from '../harness/phone.tsx';
import { decideFirstCase, fileReport, launchConsole } from '../support/moderation.ts';

const server = setUpServer();

const PRESET_REASON = 'You harassed or insulted another member.';
const MESSAGE_TEXT = 'Why did you stop answering?';

async function reportFromChat() {
  const { member, partner, matchId } = await server.createMatchedPair();
  await server.createApiClient(partner).POST('/v1/matches/{matchId}/messages', {
    params: { path: { matchId } },
    body: { clientId: randomUUID(), body: MESSAGE_TEXT, isWarningConfirmed: false },
  });
  const phone = await launchApp(server, member);
  await phone.press(/^Matches/);
  await phone.press(/^Chat with Ben/);
  await phone.press('More options');
  await phone.pressMenuItem('Report');
  await phone.press('Harassment or hate');
  await phone.press('Send report');
  await phone.findByText('Thanks for telling us');
  return { phone, partner };
}

test('a report from a chat leads to a warning that its target must acknowledge', async () => {
  const { partner } = await reportFromChat();
  const moderatorPhone = await launchConsole(server);
  await moderatorPhone.press('Review the next case');
  await moderatorPhone.findByText(MESSAGE_TEXT);

  await moderatorPhone.press('Warn');
  await moderatorPhone.press(PRESET_REASON);
  await moderatorPhone.press('Warn Ben');
  await moderatorPhone.findByText(/All caught up/);

  const partnerPhone = await launchApp(server, partner);
  expect(await partnerPhone.findByText(PRESET_REASON)).toBeOnTheScreen();
  await partnerPhone.press('I understand');
  expect(await partnerPhone.findByLabelText('Discover')).toBeSelected();
});

test('a report offers to block the member', async () => {
  const { phone } = await reportFromChat();

  await phone.press('Block Ben');
  await phone.pressDialogButton('Block');

  await phone.findByRole('heading', { name: 'Matches' });
  await waitFor(() => expect(phone.queryByLabelText(/^Chat with Ben/)).toBeNull());
});

test('a third actioned report bans the member on their open phone', async () => {
  const member = await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, member);
  await Promise.all([1, 2, 3].map(() => fileReport(server, member)));

  for (let index = 0; index < 3; index++) {
    await decideFirstCase(server, 'report', { action: 'warn', reason: PRESET_REASON });
  }

  expect(await phone.findByText(/Reports from 3 different members/)).toBeOnTheScreen();
  expect(phone.getByText('Your account is banned')).toBeOnTheScreen();
});

test('a banned member appeals, and a moderator lifts the ban', async () => {
  const member = await server.createMember({ name: 'Ben' });
  await fileReport(server, member);
  await decideFirstCase(server, 'report', { action: 'ban', reason: PRESET_REASON });
  const phone = await launchApp(server, member);
  await phone.typeText('Your appeal', 'My phone was stolen.');
  await phone.press('Send appeal');
  await phone.findByText(/We have your appeal/);

  const moderatorPhone = await launchConsole(server);
  await moderatorPhone.press('Appeals');
  await moderatorPhone.press(/^Review Ben/);
  await moderatorPhone.findByText('My phone was stolen.');
  await moderatorPhone.press('Lift ban');
  await moderatorPhone.pressDialogButton('Lift ban');
  await moderatorPhone.findByText('Ban lifted');

  await phone.setAppState('active');
  expect(await phone.findByLabelText('Discover')).toBeSelected();
});

test('a case that another moderator decided gives way to the next one', async () => {
  await fileReport(server, await server.createMember({ name: 'Ben' }));
  await fileReport(server, await server.createMember({ name: 'Cleo' }));
  const moderatorPhone = await launchConsole(server);
  await moderatorPhone.press('Review the next case');
  await moderatorPhone.press('Ban');
  await moderatorPhone.press(PRESET_REASON);
  await decideFirstCase(server, 'report', { action: 'dismiss' });

  await moderatorPhone.press('Ban Ben');

  expect(await moderatorPhone.findByText(/your decision wasn't applied/)).toBeOnTheScreen();
  expect(await moderatorPhone.findByText(/^Cleo, \d+$/)).toBeOnTheScreen();
});

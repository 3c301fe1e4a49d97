import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpServer } from '../harness/acceptance-server.ts';
import { launchApp, type Phone } from '../harness/phone.tsx';
import { openChat, sendMessageByApi } from '../support/chat.ts';
import { decideFirstCase, launchConsole, sendReportByApi } from '../support/moderation.ts';
import { submitAndDropResponse } from '../support/network.ts';
import { openSetting } from '../support/privacy.ts';

const server = setUpServer();

const PRESET_REASON = 'You harassed or insulted another member.';
const MESSAGE_TEXT = 'Why did you stop answering?';

async function launchInChat() {
  const { member, partner, matchId } = await server.createMatchedPair();
  await sendMessageByApi(server, partner, matchId, MESSAGE_TEXT);
  const phone = await launchApp(server, member);
  await openChat(phone, 'Ben');
  return { phone, partner };
}

async function openReport(phone: Phone) {
  await phone.press('More options');
  await phone.pressMenuItem('Report');
}

async function submitReport(phone: Phone) {
  await phone.press('Harassment or hate');
  await phone.press('Send report');
  await phone.findByText('Thanks for telling us');
}

async function reportFromChat() {
  const { phone, partner } = await launchInChat();
  await openReport(phone);
  await submitReport(phone);
  return { phone, partner };
}

async function launchAsBannedMember() {
  const member = await server.createMember({ name: 'Ben' });
  await sendReportByApi(server, member);
  await decideFirstCase(server, 'report', { action: 'ban', reason: PRESET_REASON });
  return launchApp(server, member);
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

test('a third actioned report bans the member on their open phone', async () => {
  const member = await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, member);
  await Promise.all([1, 2, 3].map(() => sendReportByApi(server, member)));

  for (let index = 0; index < 3; index++) {
    await decideFirstCase(server, 'report', { action: 'warn', reason: PRESET_REASON });
  }

  expect(await phone.findByText(/Reports from 3 different members/)).toBeOnTheScreen();
  expect(phone.getByText('Your account is banned')).toBeOnTheScreen();
});

test('a banned member appeals, and a moderator lifts the ban', async () => {
  const phone = await launchAsBannedMember();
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

test('a decision on a case that another moderator closed is reported as not applied', async () => {
  await sendReportByApi(server, await server.createMember({ name: 'Ben' }));
  const moderatorPhone = await launchConsole(server);
  await moderatorPhone.press('Review the next case');
  await moderatorPhone.press('Ban');
  await moderatorPhone.press(PRESET_REASON);
  await decideFirstCase(server, 'report', { action: 'dismiss' });

  await moderatorPhone.press('Ban Ben');

  expect(await moderatorPhone.findByText(/your decision wasn't applied/)).toBeOnTheScreen();
});

test('a report offers to block the member', async () => {
  const { phone } = await reportFromChat();

  await phone.press('Block Ben');
  await phone.pressDialogButton('Block');

  await phone.findByRole('heading', { name: 'Matches' });
  await waitFor(() => expect(phone.queryByLabelText(/^Chat with Ben/)).toBeNull());
});

test('a member can be reported from their profile', async () => {
  const target = await server.createMember({ name: 'Ben' });
  const phone = await launchApp(server, await server.createMember());
  await phone.press("View Ben's profile");

  await openReport(phone);
  await submitReport(phone);

  expect(await server.query('select target_id from reports')).toEqual([{ target_id: target.id }]);
});

test('a report of a message marks it in the evidence', async () => {
  const { phone } = await launchInChat();

  await fireEvent(await phone.findByLabelText(`Ben: ${MESSAGE_TEXT}`), 'longPress');
  await phone.pressMenuItem('Report message');
  await submitReport(phone);

  expect(await server.query('select text from report_messages where is_reported')).toEqual([
    { text: MESSAGE_TEXT },
  ]);
});

test('a former match can be reported after an unmatch', async () => {
  const { phone, partner } = await launchInChat();
  await phone.press('More options');
  await phone.pressMenuItem('Unmatch');
  await phone.pressDialogButton('Unmatch');

  await openSetting(phone, 'Former matches');
  await phone.press('Report Ben');
  await submitReport(phone);

  expect(await server.query('select target_id from reports')).toEqual([{ target_id: partner.id }]);
});

test('details that are added after a lost response reach the moderators', async () => {
  const { phone } = await launchInChat();
  await openReport(phone);
  await phone.press('Harassment or hate');
  await submitAndDropResponse(phone, 'Send report', '/reports');

  await phone.typeText('Details (optional)', 'He came to my work.');
  await submitReport(phone);

  expect(await server.query('select note from reports')).toContainEqual({
    note: 'He came to my work.',
  });
});

test('a banned member can download their data', async () => {
  const phone = await launchAsBannedMember();
  const { openUrl } = phone.services.device;

  await phone.findByLabelText('Your appeal');
  await phone.press('Download my data');
  await phone.press('Download');

  await waitFor(() => expect(openUrl).toHaveBeenCalled());
  const response = await fetch(String(openUrl.mock.lastCall?.[0]));
  expect(await response.json()).toMatchObject({ profiles: [{ name: 'Ben' }] });
});

test('a banned member can delete their account', async () => {
  const phone = await launchAsBannedMember();

  await phone.findByLabelText('Your appeal');
  await phone.press('Delete my account and data');
  await phone.press('Delete my account');
  await phone.pressDialogButton('Delete');

  await phone.findByText('Continue with email');
  expect(await server.query("select from users where status = 'deleting'")).toHaveLength(1);
});

import { randomUUID } from 'node:crypto';
import { computeCompatibility, HOUR_MS, type ReportReason } from '@overlap/domain';
import { runSystemTransaction } from '../../../src/database/transaction.ts';
import { insertMatch } from '../../../src/features/matches/index.ts';
import type { App } from '../../../src/http/route-types.ts';
import { renderDemoPortrait } from '../../demo-profiles/index.ts';
import { createApiClient, type ApiClient } from '../api-client.ts';
import type { SeedMember } from './members.ts';
import type { SeedApp } from './seed-app.ts';

const UPLOADER_COUNT = 2;
const NEW_PHOTO_INDEX = 4;
const SELFIE_INDEX = 5;

interface ReportScenario {
  messageBody: string;
  report: { reason: ReportReason; note: string };
  /** If defined, the moderator has banned the sender, who has appealed. */
  ban?: { reason: string; appealText: string };
}

const REPORT_SCENARIOS: ReportScenario[] = [
  {
    messageBody: 'My card is blocked. Can you send me $500 in gift cards today?',
    report: { reason: 'scam', note: 'Asked for money on the first day.' },
    ban: {
      reason: 'You asked another member for money.',
      appealText: 'My phone was stolen that week, and I did not write those messages.',
    },
  },
  {
    messageBody: 'The photos are of my cousin, actually.',
    report: { reason: 'fake_profile', note: 'Admitted that the photos show someone else.' },
    ban: {
      reason: 'Your photos show another person.',
      appealText: 'It was a bad joke. The photos are mine, and I am happy to verify.',
    },
  },
  {
    messageBody: 'Answer me. You are a worthless idiot.',
    report: { reason: 'harassment', note: 'I did not reply for one evening.' },
  },
  {
    messageBody: "Meet me or I will tell your family you're gay.",
    report: { reason: 'outing_or_blackmail', note: 'This started after I said no to a date.' },
  },
];

/** Returns the id of the verification, which is also the id of its case. */
async function submitSelfie(app: App, { id, seed, gender, age }: SeedMember): Promise<string> {
  const member = await createApiClient(app, id);
  const verification = await member.post<{ id: string }>('/v1/verifications');
  const selfie = await renderDemoPortrait(seed, gender, age, SELFIE_INDEX);
  await member.put(`/v1/verifications/${verification.id}/selfie`, selfie);
  return verification.id;
}

async function uploadPhoto(app: App, { id, seed, gender, age }: SeedMember): Promise<void> {
  const member = await createApiClient(app, id);
  await member.post('/v1/photos', await renderDemoPortrait(seed, gender, age, NEW_PHOTO_INDEX));
}

async function seedAppealedBan(
  app: App,
  moderatorId: string,
  reportedMember: ApiClient,
  { reason, appealText }: NonNullable<ReportScenario['ban']>,
): Promise<void> {
  const report = await app.dependencies.database
    .selectFrom('reports')
    .select('id')
    .where('targetId', '=', reportedMember.userId)
    .executeTakeFirstOrThrow();
  const moderator = await createApiClient(app, moderatorId);
  await moderator.put(`/v1/moderation/cases/report/${report.id}/decision`, {
    action: 'ban',
    reason,
  });
  const { ban } = await reportedMember.get<{ ban: { id: string } }>('/v1/sanctions/active');
  await reportedMember.put(`/v1/bans/${ban.id}/appeal`, { text: appealText });
}

async function seedReportScenario(
  app: App,
  moderatorId: string,
  [sender, recipient]: SeedMember[],
  { messageBody, report, ban }: ReportScenario,
): Promise<void> {
  if (!sender || !recipient) {
    throw new Error(`the scenario with reason ${report.reason} needs 2 profiles`);
  }
  const match = await runSystemTransaction(app.dependencies, (context) =>
    insertMatch(context, [sender.id, recipient.id], computeCompatibility(sender, recipient, 0)),
  );
  const reportedMember = await createApiClient(app, sender.id);
  const message = await reportedMember.post<{ id: string }>(`/v1/matches/${match.id}/messages`, {
    clientId: randomUUID(),
    body: messageBody,
    isWarningConfirmed: true,
  });
  const reporter = await createApiClient(app, recipient.id);
  await reporter.post('/v1/reports', {
    ...report,
    clientId: randomUUID(),
    targetId: sender.id,
    messageId: message.id,
  });
  if (ban) {
    await seedAppealedBan(app, moderatorId, reportedMember, ban);
  }
}

export async function verifyMember(
  { app }: SeedApp,
  moderatorId: string,
  member: SeedMember,
): Promise<void> {
  const caseId = await submitSelfie(app, member);
  const moderator = await createApiClient(app, moderatorId);
  await moderator.put(`/v1/moderation/cases/verification/${caseId}/decision`, {
    action: 'approve',
  });
}

export async function seedModerationCases(
  { app, clock }: SeedApp,
  moderatorId: string,
  profiles: SeedMember[],
): Promise<void> {
  const unusedProfiles = [...profiles];
  for (const [index, scenario] of REPORT_SCENARIOS.entries()) {
    clock.setPastOffset((REPORT_SCENARIOS.length - index) * HOUR_MS);
    await seedReportScenario(app, moderatorId, unusedProfiles.splice(0, 2), scenario);
  }
  const uploaders = unusedProfiles.filter(({ isVerified }) => !isVerified).slice(0, UPLOADER_COUNT);
  await Promise.all(uploaders.map((profile) => submitSelfie(app, profile)));
  await Promise.all(uploaders.map((profile) => uploadPhoto(app, profile)));
}

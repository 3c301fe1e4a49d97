import { PROFILE_CHAPTERS } from '@overlap/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { AdminContext } from '../../admin/admin-context.ts';
import { countMembersByFurthestStep, listFrequentCrashes, type CrashGroup } from './repository.ts';
import { CRASH_RETENTION_DAY_COUNT, EVENT_RETENTION_DAY_COUNT, subtractDays } from './retention.ts';

const DEFAULT_DAY_COUNT = 30;
const MAX_CRASH_GROUP_COUNT = 10;

const FUNNEL_STEPS = [
  'signed up',
  ...PROFILE_CHAPTERS.map((chapter, index) => `chapter ${index + 1}: ${chapter}`),
  'matched',
  'met on a date',
];

async function printFunnel(
  { database, clock, output }: AdminContext,
  dayCount: number,
): Promise<void> {
  const startTime = subtractDays(clock.getCurrentTime(), dayCount);
  const stepCounts = await countMembersByFurthestStep(database, startTime);
  // A later step implies the earlier ones, whose events the phone may have dropped.
  const countMembersReaching = (stepIndex: number): number =>
    stepCounts
      .filter((stepCount) => stepCount.stepIndex >= stepIndex)
      .reduce((total, { memberCount }) => total + memberCount, 0);

  const signUpCount = countMembersReaching(0);
  output.log(`Sign-ups since ${startTime.toISOString()}: ${signUpCount}`);
  if (signUpCount > 0) {
    output.table(
      FUNNEL_STEPS.map((step, stepIndex) => {
        const members = countMembersReaching(stepIndex);
        return { step, members, percent: Number(((members / signUpCount) * 100).toFixed(1)) };
      }),
    );
  }
}

/** The fields need no escaping: `crashReportSchema` admits no control character. */
function formatCrashGroup(group: CrashGroup): string {
  return [
    `${group.errorName} on ${group.platform} ${group.appVersion}`,
    `  reports: ${group.reportCount}, fatal: ${group.fatalCount}, last: ${group.lastReportedAt.toISOString()}`,
    ...group.stackFrames.map((frame) => `  ${frame}`),
  ].join('\n');
}

async function printCrashes(
  { database, clock, output }: AdminContext,
  dayCount: number,
): Promise<void> {
  const startTime = subtractDays(clock.getCurrentTime(), dayCount);
  const groups = await listFrequentCrashes(database, startTime, MAX_CRASH_GROUP_COUNT);
  if (groups.length === 0) {
    output.log(`No crash was reported since ${startTime.toISOString()}.`);
    return;
  }
  output.log(groups.map(formatCrashGroup).join('\n\n'));
}

function createDaysOption(maxDayCount: number): Option {
  return new Option('--days <count>', `the length of the period, from 1 to ${maxDayCount}`)
    .default(DEFAULT_DAY_COUNT)
    .argParser((text) => {
      const dayCount = Number(text);
      if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > maxDayCount) {
        throw new InvalidArgumentError(`Expected an integer from 1 to ${maxDayCount}.`);
      }
      return dayCount;
    });
}

export function registerTelemetryCommands(program: Command, context: AdminContext): void {
  program
    .command('show-funnel')
    .description('count recent sign-ups who reached each chapter, a match and a met date')
    .addOption(createDaysOption(EVENT_RETENTION_DAY_COUNT))
    .action(({ days }: { days: number }) => printFunnel(context, days));
  program
    .command('list-crashes')
    .description(`list the ${MAX_CRASH_GROUP_COUNT} most frequent crashes with their stack frames`)
    .addOption(createDaysOption(CRASH_RETENTION_DAY_COUNT))
    .action(({ days }: { days: number }) => printCrashes(context, days));
}

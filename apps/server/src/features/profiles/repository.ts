import {
  LIFESTYLE_DIMENSIONS,
  type AboutChapter,
  type GoalsChapter,
  type ValuesChapter,
} from '@overlap/domain';
import type { Insertable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { DB } from '../../database/schema.generated.ts';
import type { OwnProfile, VisibilityChange } from './schemas.ts';

type ChapterTable =
  'profiles' | 'profileDescriptions' | 'profileLifestyles' | 'profileValues' | 'profilePreferences';

export async function getOwnProfile(transaction: Transaction, userId: string): Promise<OwnProfile> {
  const profile = await transaction
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  const about = await transaction
    .selectFrom('profileDescriptions')
    .select(['bio', 'prompts', 'interests'])
    .where('userId', '=', userId)
    .$castTo<AboutChapter>()
    .executeTakeFirst();
  const lifestyle = await transaction
    .selectFrom('profileLifestyles')
    .select(LIFESTYLE_DIMENSIONS)
    .where('userId', '=', userId)
    .executeTakeFirst();
  const values = await transaction
    .selectFrom('profileValues')
    .select(['valueRanking', 'topValues'])
    .where('userId', '=', userId)
    .$castTo<ValuesChapter>()
    .executeTakeFirst();
  const goals = await transaction
    .selectFrom('profilePreferences')
    .selectAll()
    .where('userId', '=', userId)
    .$castTo<GoalsChapter>()
    .executeTakeFirst();
  return {
    onboardingStep: profile?.onboardingStep ?? 0,
    isDiscoverable: profile?.isDiscoverable ?? true,
    isIncognito: profile?.isIncognito ?? false,
    basics: profile ?? null,
    about: about ?? null,
    lifestyle: lifestyle ?? null,
    values: values ?? null,
    goals: goals ?? null,
  };
}

export async function upsertChapterRow<Table extends ChapterTable>(
  transaction: Transaction,
  table: Table,
  row: Insertable<DB[Table]> & { userId: string },
): Promise<void> {
  await transaction
    .insertInto<ChapterTable>(table)
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

export async function getOnboardingStepForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<number> {
  const row = await transaction
    .selectFrom('profiles')
    .select('onboardingStep')
    .where('userId', '=', userId)
    // Each save locks this row first, so that concurrent saves cannot deadlock.
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row?.onboardingStep ?? 0;
}

/** Never lowers the step. */
export async function advanceOnboardingStep(
  transaction: Transaction,
  userId: string,
  onboardingStep: number,
): Promise<void> {
  await transaction
    .updateTable('profiles')
    .set({ onboardingStep })
    .where('userId', '=', userId)
    .where('onboardingStep', '<', onboardingStep)
    .execute();
}

export async function updateVisibility(
  transaction: Transaction,
  userId: string,
  change: VisibilityChange,
): Promise<void> {
  await transaction.updateTable('profiles').set(change).where('userId', '=', userId).execute();
}

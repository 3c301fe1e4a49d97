import type { PromptAnswer } from '@overlap/domain';
import type { Transaction } from '../../database/database.ts';

export interface ProfileDescription {
  bio: string;
  prompts: PromptAnswer[];
}

export function findProfileBasics(
  transaction: Transaction,
  userId: string,
): Promise<{ name: string; birthdate: string } | undefined> {
  return transaction
    .selectFrom('profiles')
    .select(['name', 'birthdate'])
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function findProfileDescription(
  transaction: Transaction,
  userId: string,
): Promise<ProfileDescription | undefined> {
  return transaction
    .selectFrom('profileDescriptions')
    .select(['bio', 'prompts'])
    .where('userId', '=', userId)
    .$castTo<ProfileDescription>()
    .executeTakeFirst();
}

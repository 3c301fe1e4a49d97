import { z } from 'zod';
import { runRequestTransaction, type RequestContext } from '../../http/request-context.ts';
import type { App } from '../../http/route-types.ts';
import { hasPremium } from '../billing/index.ts';

const currentUserSchema = z
  .object({
    id: z.uuid(),
    role: z.enum(['member', 'moderator']),
    status: z.enum(['active', 'warned', 'banned', 'deleting']),
    /** The count of completed chapters. */
    onboardingStep: z.int(),
    isVerified: z.boolean(),
    isPremium: z.boolean(),
    trustScore: z.int(),
    timeZone: z.string(),
  })
  .meta({ id: 'CurrentUser' });

async function getCurrentUser(context: RequestContext): Promise<z.infer<typeof currentUserSchema>> {
  const user = await context.transaction
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .select(['id', 'role', 'status', 'onboardingStep', 'isVerified', 'trustScore', 'timeZone'])
    .where('id', '=', context.userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    onboardingStep: user.onboardingStep ?? 0,
    isPremium: await hasPremium(context),
  };
}

export function registerCurrentUserRoutes(app: App): void {
  app.get(
    '/v1/me',
    { config: { access: 'account' }, schema: { response: { 200: currentUserSchema } } },
    (request) => runRequestTransaction(request, getCurrentUser),
  );
}

import { PERSONAL_VALUES } from '@overlap/domain';
import { getCityId, type MemberOverrides } from '../../../apps/server/test/factories.ts';
import type { Scenario } from '../scenario.ts';

const SHARED_ANSWERS: MemberOverrides = {
  goals: ['marriage'],
  topValues: ['honesty', 'family', 'growth'],
  valueRanking: [...PERSONAL_VALUES],
};

export async function captureScreens({ createDemoMember, openApp }: Scenario): Promise<void> {
  const viewer = await createDemoMember({
    ...SHARED_ANSWERS,
    gender: 'man',
    isPremium: true,
    interests: ['hiking', 'cooking', 'coffee', 'photography'],
    lifestyle: { drinking: 2, smoking: 0, activity: 3, socialEnergy: 2, childrenPreference: 2 },
  });
  const maya = await createDemoMember({
    ...SHARED_ANSWERS,
    seed: 4,
    name: 'Maya',
    gender: 'woman',
    isVerified: true,
    trustScore: 75,
    cityId: getCityId('Oakland, California'),
    valueRanking: [
      'family',
      'honesty',
      'growth',
      'adventure',
      'kindness',
      'faith',
      'independence',
      'ambition',
    ],
    interests: ['hiking', 'cooking', 'coffee', 'gardening'],
    lifestyle: { drinking: 1, smoking: 0, activity: 3, socialEnergy: 3, childrenPreference: 4 },
  });
  const comment = { subject: 'photo', photoId: '', text: 'That smile says you know a good trail.' };
  comment.photoId = (await maya.get(`/v1/members/${viewer.id}`)).json().profile.photos[0].id;
  await maya.put(`/v1/swipes/${viewer.id}`, { kind: 'like', comment });
  for (const overrides of [{ name: 'Maria-Magdalena Konstantinopoulou' }, {}]) {
    await (await createDemoMember(overrides)).put(`/v1/swipes/${viewer.id}`, { kind: 'like' });
  }

  const app = await openApp(viewer);
  await app.capture('discover', 'Oakland');
  await app.press('Filters');
  await app.capture('filters', 'Looking for');
  await app.press('Kids');
  await app.page.mouse.wheel(0, 2000);
  await app.capture('filters-advanced', 'From');
  await app.press('Close');
  await app.press(/^Matches/);
  await app.press(/liked you/);
  await app.capture('liked-you', 'good trail');
  await app.press("View Maya's profile");
  await app.capture('profile-detail', 'You two');
  await app.press(/^Lifestyle/);
  await app.page.mouse.wheel(0, 480);
  await app.capture('profile-detail-axis', 'Worth talking about');
  await app.page.mouse.wheel(0, 800);
  await app.capture('profile-detail-photos', 'Lives by');
  await app.press('Comment on photo 1');
  await app.typeText('Your comment', 'Where was this taken?');
  await app.capture('like-comment', 'Your comment');
  await app.press('Send like');
  await app.capture('match-moment', "It's a match");
  await app.page.reload();
  await app.page.getByLabel('Next photo').first().waitFor();
  await app.setOnline(false);
  await app.capture('discover-offline', 'Reconnect to like');
  await app.setOnline(true);
  await app.press('Pass');
  await app.page.waitForTimeout(500);
  await app.press('Pass');
  await app.capture('discover-empty', 'No one new nearby');
}

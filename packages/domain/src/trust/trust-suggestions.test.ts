import { listTrustSuggestions } from './trust-suggestions.ts';

test('suggests verification and dates to a new member', () => {
  expect(listTrustSuggestions({ isVerified: false, rewardedDateCount: 0 })).toEqual([
    { reason: 'verified', remainingPoints: 20 },
    { reason: 'date_met', remainingPoints: 20 },
  ]);
});

test('subtracts the dates already rewarded', () => {
  expect(listTrustSuggestions({ isVerified: true, rewardedDateCount: 3 })).toEqual([
    { reason: 'date_met', remainingPoints: 5 },
  ]);
});

test('suggests nothing once every point is earned', () => {
  expect(listTrustSuggestions({ isVerified: true, rewardedDateCount: 4 })).toEqual([]);
});

import { findVisibilityRestriction } from './visibility-restriction.ts';

const APPROVED_PHOTO = { state: 'approved' } as const;
const PENDING_PHOTO = { state: 'pending' } as const;
const VISIBLE_MEMBER = {
  trustScore: 20,
  isDiscoverable: true,
  isIncognito: false,
  photos: [APPROVED_PHOTO, APPROVED_PHOTO, PENDING_PHOTO],
};

test.each([
  [{}, undefined],
  [{ trustScore: 19 }, 'low_trust'],
  [{ isDiscoverable: false }, 'discovery_off'],
  [{ photos: [APPROVED_PHOTO] }, 'photos_missing'],
  [{ photos: [APPROVED_PHOTO, PENDING_PHOTO] }, 'photos_pending'],
  [{ isIncognito: true }, 'incognito'],
  [{ isIncognito: true, isDiscoverable: false }, 'discovery_off'],
])('a visible member changed by %j has restriction %s', (overrides, expectedRestriction) => {
  expect(findVisibilityRestriction({ ...VISIBLE_MEMBER, ...overrides })).toBe(expectedRestriction);
});

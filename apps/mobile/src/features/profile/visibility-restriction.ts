import { MIN_PHOTO_COUNT, MIN_VISIBLE_TRUST_SCORE } from '@overlap/domain';
import type { OwnPhoto } from './photos/use-own-photos.ts';

export type VisibilityRestriction =
  'low_trust' | 'discovery_off' | 'photos_missing' | 'photos_pending' | 'incognito';

interface MemberVisibility {
  trustScore: number;
  isDiscoverable: boolean;
  isIncognito: boolean;
  photos: readonly Pick<OwnPhoto, 'state'>[];
}

export function hasEnoughApprovedPhotos(photos: MemberVisibility['photos']): boolean {
  return photos.filter((photo) => photo.state === 'approved').length >= MIN_PHOTO_COUNT;
}

/** Returns the most lasting reason why others cannot see the member. */
export function findVisibilityRestriction(
  member: MemberVisibility,
): VisibilityRestriction | undefined {
  if (member.trustScore < MIN_VISIBLE_TRUST_SCORE) {
    return 'low_trust';
  }
  if (!member.isDiscoverable) {
    return 'discovery_off';
  }
  if (!hasEnoughApprovedPhotos(member.photos)) {
    return member.photos.length < MIN_PHOTO_COUNT ? 'photos_missing' : 'photos_pending';
  }
  return member.isIncognito ? 'incognito' : undefined;
}

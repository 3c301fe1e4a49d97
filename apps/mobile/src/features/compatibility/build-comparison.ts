import type { Comparison } from '@overlap/domain';
import type { ApiSchemas } from '../../api/api-client.ts';

export function buildComparison(
  viewer: ApiSchemas['ComparableAnswers'],
  profile: ApiSchemas['MemberProfile'],
): Comparison {
  const { name: otherName, distanceKm, compatibility } = profile;
  return { viewer, other: profile, otherName, distanceKm, axisScores: compatibility.axisScores };
}

import { computeDistanceKm, getCityById, roundDistanceKm } from '@overlap/cities';
import { computeCompatibility, getPromptQuestion, type Compatibility } from '@overlap/domain';
import type { RequestContext } from '../../http/request-context.ts';
import { buildPhoto } from '../photos/index.ts';
import type { MemberRecord } from './member-repository.ts';
import type { Viewer } from './ranking/eligibility.ts';
import {
  computeMemberAge,
  filterGoals,
  hasDiscoverableSocialProtection,
  listScoredGoals,
  type MemberAttributes,
} from './ranking/member-attributes.ts';
import type { ComparableAnswers, MemberProfile } from './schemas.ts';

export function computePairDistanceKm(viewer: MemberAttributes, other: MemberAttributes): number {
  return computeDistanceKm(getCityById(viewer.cityId), getCityById(other.cityId));
}

/** Rounds the axes, since an exact proximity score would disclose the other's distance limit. */
export function computePairCompatibility(
  viewer: MemberAttributes,
  other: MemberAttributes,
): Compatibility {
  const { totalScore, axisScores } = computeCompatibility(
    { ...viewer, goals: listScoredGoals(viewer) },
    { ...other, goals: listScoredGoals(other) },
    computePairDistanceKm(viewer, other),
  );
  return {
    totalScore,
    axisScores: {
      lifestyle: Math.round(axisScores.lifestyle),
      values: Math.round(axisScores.values),
      goals: Math.round(axisScores.goals),
      proximity: Math.round(axisScores.proximity),
      interests: Math.round(axisScores.interests),
    },
  };
}

export function buildComparableAnswers(member: MemberAttributes): ComparableAnswers {
  const { lifestyle, valueRanking, topValues, goals, interests } = member;
  return { lifestyle, valueRanking, topValues, goals, interests };
}

/** Maps a record to what `viewer` may see of it. */
export function buildMemberProfile(
  context: RequestContext,
  viewer: Viewer,
  { id, attributes, details }: MemberRecord,
  { isMatched } = { isMatched: false },
): MemberProfile {
  const isSocialProtectionDisplayed = isMatched
    ? viewer.attributes.goals.includes('social_protection')
    : [viewer.attributes, attributes].every(hasDiscoverableSocialProtection);
  return {
    id,
    name: details.name,
    age: computeMemberAge(attributes, context.currentTime),
    gender: attributes.gender,
    genderDescription: details.genderDescription,
    orientation: details.orientation,
    bio: details.bio,
    prompts: details.prompts.map(({ promptId, answer }) => ({
      promptId,
      question: getPromptQuestion(promptId),
      answer,
    })),
    ...buildComparableAnswers(attributes),
    goals: filterGoals(attributes.goals, isSocialProtectionDisplayed),
    photos: details.photoIds.map((photoId) => buildPhoto(context, id, photoId)),
    cityName: getCityById(attributes.cityId).name,
    distanceKm: roundDistanceKm(computePairDistanceKm(viewer.attributes, attributes)),
    compatibility: computePairCompatibility(viewer.attributes, attributes),
    trustScore: attributes.trustScore,
    isVerified: attributes.isVerified,
    hasSuperLikedViewer: viewer.superLikerKeys.has(attributes.userKey),
  };
}

import type { MemberProfile } from './use-member-profile.ts';

export type CommentSubject =
  { subject: 'prompt'; promptId: string } | { subject: 'photo'; photoId: string };

export type DiscoveryRoutes = {
  ProfileDetail: { userId: string };
  LikeComment: { profile: MemberProfile; commentSubject: CommentSubject };
  MatchMoment: { matchId: string; profile: MemberProfile };
  Filters: undefined;
  LikedYou: undefined;
};

import { MIN_PHOTO_COUNT, MIN_VISIBLE_TRUST_SCORE } from '@overlap/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ComponentProps, ReactNode } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { Notice } from '../../ui/notice.tsx';
import { useOwnPhotos } from './photos/use-own-photos.ts';
import { useOwnProfile } from './use-own-profile.ts';
import { findVisibilityRestriction, type VisibilityRestriction } from './visibility-restriction.ts';

/** Says why others cannot see the member. Renders nothing if they can. */
export function VisibilityNotice(): ReactNode {
  const navigation = useRootNavigation();
  const { trustScore } = useCurrentUser();
  const profile = useOwnProfile().data;
  const photos = useOwnPhotos().data;
  const restriction =
    profile && photos && findVisibilityRestriction({ ...profile, trustScore, photos });

  const notices: Record<VisibilityRestriction, ComponentProps<typeof Notice>> = {
    low_trust: {
      message: `You're hidden while your trust score is below ${MIN_VISIBLE_TRUST_SCORE}.`,
      action: { label: 'See why', onPress: () => navigation.navigate('Trust') },
    },
    discovery_off: {
      message: "Discovery is off, so new people can't see you.",
      action: { label: 'Change', onPress: () => navigation.navigate('Settings') },
    },
    photos_missing: {
      message: `You're hidden until you have ${MIN_PHOTO_COUNT} approved photos.`,
      action: {
        label: 'Add',
        onPress: () => navigation.navigate('EditChapter', { chapter: 'photos' }),
      },
    },
    photos_pending: {
      message: `Others will see you once ${MIN_PHOTO_COUNT} of your photos are approved.`,
    },
    incognito: {
      message: "Incognito is on. Only people you've liked can see you.",
      action: { label: 'Change', onPress: () => navigation.navigate('Privacy') },
    },
  };
  return restriction && <Notice icon={EyeOff} {...notices[restriction]} />;
}

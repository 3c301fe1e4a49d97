import { findCityById } from '@overlap/cities';
import { computeAge } from '@overlap/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { useCurrentDate } from './calendar-date.ts';
import { useOwnPhotos } from './photos/use-own-photos.ts';
import { useOwnProfile } from './use-own-profile.ts';

export function ProfileSummary(): ReactNode {
  const { basics, goals } = useOwnProfile().data ?? {};
  const firstPhoto = useOwnPhotos().data?.[0];
  const { isVerified } = useCurrentUser();
  const currentDate = useCurrentDate();
  return (
    <Row gap={16} style={layoutStyles.wrap}>
      <Avatar photo={firstPhoto} size={80} />
      {basics && goals && (
        <Column style={layoutStyles.shrink}>
          <Row>
            <Text variant="heading" style={layoutStyles.shrink}>
              {`${basics.name}, ${computeAge(basics.birthdate, currentDate)}`}
            </Text>
            {isVerified && <Icon icon={BadgeCheck} color="accent" label="Verified" />}
          </Row>
          <Text color="textMuted">{findCityById(goals.cityId)?.name}</Text>
        </Column>
      )}
    </Row>
  );
}

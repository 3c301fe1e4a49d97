import { formatDistance } from '@overlap/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { MemberProfile } from './use-member-profile.ts';

/** The name, age, verified tick, city and rounded distance. */
export function MemberHeading({
  profile,
  maxLineCount,
}: {
  profile: MemberProfile;
  maxLineCount?: number;
}): ReactElement {
  return (
    <Column style={layoutStyles.shrink}>
      <Row gap={6}>
        <Text
          variant="heading"
          numberOfLines={maxLineCount}
          ellipsizeMode="middle"
          style={layoutStyles.shrink}
        >
          {profile.name}, {profile.age}
        </Text>
        {profile.isVerified && <Icon icon={BadgeCheck} size={20} color="accent" label="Verified" />}
      </Row>
      <Text variant="small" color="textMuted" numberOfLines={maxLineCount} ellipsizeMode="middle">
        {profile.cityName} · {formatDistance(profile.distanceKm)}
      </Text>
    </Column>
  );
}

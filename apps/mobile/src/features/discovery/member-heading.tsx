import { formatDistance } from '@overlap/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { MemberProfile } from './use-member-profile.ts';

// A long name or city is shortened in the middle, which keeps the age and the distance visible.
const SINGLE_LINE = { numberOfLines: 1, ellipsizeMode: 'middle' } as const;

export function MemberHeading({
  profile,
  isCompact,
}: {
  profile: MemberProfile;
  isCompact?: boolean;
}): ReactElement {
  return (
    <Column style={layoutStyles.shrink}>
      <Row gap={6}>
        <Text
          {...SINGLE_LINE}
          variant={isCompact ? 'bodyStrong' : 'heading'}
          style={layoutStyles.shrink}
        >
          {profile.name}, {profile.age}
        </Text>
        {profile.isVerified && (
          <Icon icon={BadgeCheck} size={isCompact ? 16 : 20} color="accent" label="Verified" />
        )}
      </Row>
      <Text {...SINGLE_LINE} variant="small" color="textMuted">
        {profile.cityName} · {formatDistance(profile.distanceKm)}
      </Text>
    </Column>
  );
}

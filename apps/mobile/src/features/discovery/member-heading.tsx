import { formatDistance } from '@overlap/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import type { MemberProfile } from './use-member-profile.ts';

// The card and the native header cannot scroll, so their text scales less than the rest.
const MAX_FONT_SCALE = 1.3;

export function MemberHeading({
  profile,
  isCompact,
}: {
  profile: MemberProfile;
  isCompact?: boolean;
}): ReactElement {
  const variant = isCompact ? 'bodyStrong' : 'heading';
  return (
    <Column accessible style={layoutStyles.shrink}>
      <Row gap={6}>
        <Row gap={0} style={layoutStyles.shrink}>
          <Text
            variant={variant}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={layoutStyles.shrink}
          >
            {profile.name}
          </Text>
          <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            , {profile.age}
          </Text>
        </Row>
        {profile.isVerified && (
          <Icon icon={BadgeCheck} size={isCompact ? 16 : 20} color="accent" label="Verified" />
        )}
      </Row>
      <Text
        variant="small"
        color="textMuted"
        numberOfLines={isCompact ? 1 : 2}
        ellipsizeMode={isCompact ? 'middle' : 'tail'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {profile.cityName} · {formatDistance(profile.distanceKm)}
      </Text>
    </Column>
  );
}

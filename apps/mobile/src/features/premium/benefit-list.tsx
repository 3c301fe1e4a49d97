import Heart from 'lucide-react-native/icons/heart';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { BOOST_MINUTE_COUNT } from './labels.ts';

const BENEFITS = [
  { icon: Heart, label: 'See who liked you' },
  { icon: Star, label: 'Unlimited likes and Super Likes' },
  { icon: Zap, label: `A ${BOOST_MINUTE_COUNT}-minute boost every week` },
  { icon: SlidersHorizontal, label: 'Filter by values, lifestyle and trust' },
  { icon: MegaphoneOff, label: 'No ads' },
];

export function BenefitList(): ReactElement {
  return (
    <Column gap={8}>
      {BENEFITS.map(({ icon, label }) => (
        <Row key={label} gap={12}>
          <IconCircle icon={icon} size={36} />
          <Text style={layoutStyles.shrink}>{label}</Text>
        </Row>
      ))}
    </Column>
  );
}

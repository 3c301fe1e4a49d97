import Heart from 'lucide-react-native/icons/heart';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';

const BENEFITS = [
  { icon: Heart, label: 'See who liked you' },
  { icon: Star, label: 'Unlimited likes and Super Likes' },
  { icon: Zap, label: 'A 30-minute boost every week' },
  { icon: SlidersHorizontal, label: 'Filter by values, lifestyle and trust' },
  { icon: MegaphoneOff, label: 'No ads' },
];

export function BenefitList(): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={8}>
      {BENEFITS.map(({ icon, label }) => (
        <Row key={label} gap={12}>
          <View style={styles.iconCircle}>
            <Icon icon={icon} size={18} color="primary" />
          </View>
          <Text style={layoutStyles.shrink}>{label}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  iconCircle: { padding: 8, backgroundColor: colors.primaryContainer, borderRadius: RADII.pill },
}));

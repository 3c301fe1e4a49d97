import { getTrustLevel, TRUST_LEVEL_LABELS } from '@overlap/domain';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/chip.tsx';

const LEVEL_APPEARANCES = {
  low: { icon: ShieldAlert, color: 'primary' },
  standard: { icon: Shield, color: 'text' },
  high: { icon: ShieldCheck, color: 'accent' },
  highest: { icon: ShieldPlus, color: 'accent' },
} as const;

export function TrustBadge({ trustScore }: { trustScore: number }): ReactElement {
  const level = getTrustLevel(trustScore);
  return (
    <View accessible aria-label={`${TRUST_LEVEL_LABELS[level]}: ${trustScore} out of 100`}>
      <Chip label={`Trust ${trustScore}`} {...LEVEL_APPEARANCES[level]} />
    </View>
  );
}

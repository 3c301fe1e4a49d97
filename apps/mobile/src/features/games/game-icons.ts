import type { GameKind } from '@overlap/domain';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dices from 'lucide-react-native/icons/dices';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Signpost from 'lucide-react-native/icons/signpost';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

export const GAME_ICONS: Record<GameKind, LucideIcon> = {
  two_truths: VenetianMask,
  this_or_that: ArrowLeftRight,
  would_you_rather: Signpost,
  roulette: Dices,
  emoji_story: FaceSlightlySmiling,
};

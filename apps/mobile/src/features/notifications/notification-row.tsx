import { describeNotification, type NotificationType } from '@overlap/domain';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Heart from 'lucide-react-native/icons/heart';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRecentTime } from '../../ui/format-time.ts';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Column, layoutStyles } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { Notification } from './use-notifications.ts';

const ICONS: Partial<Record<NotificationType, LucideIcon>> = {
  new_match: Heart,
  date_proposed: CalendarHeart,
  date_confirmed: CalendarCheck,
  date_updated: CalendarX,
  date_cancelled: CalendarX,
  did_you_meet: CalendarHeart,
  photo_rejected: ImageOff,
  verification_approved: BadgeCheck,
  verification_rejected: BadgeX,
  report_reviewed: ShieldCheck,
};

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
  currentTime: Date;
  /** Without it, the row is read-only. */
  onPress: (() => void) | undefined;
}

export function NotificationRow(props: NotificationRowProps): ReactElement {
  const { notification, isNew, currentTime, onPress } = props;
  const { type, reason, createdAt } = notification;
  const styles = useStyles();
  const description = describeNotification(notification);
  const timeText = formatRecentTime(createdAt, currentTime);
  return (
    <Touchable
      label={[isNew && 'New.', description, reason, timeText].filter(Boolean).join(' ')}
      disabled={!onPress}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle icon={ICONS[type] ?? Info} size={44} />
      <Column gap={2} style={layoutStyles.fill}>
        <Text variant={isNew ? 'bodyStrong' : 'body'}>{description}</Text>
        {reason ? <Text variant="small">{reason}</Text> : null}
        <Text variant="caption" color="textMuted">
          {timeText}
        </Text>
      </Column>
      {isNew && <View style={styles.newIndicator} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 4 },
  newIndicator: {
    width: 8,
    height: 8,
    marginTop: 8,
    backgroundColor: colors.primary,
    borderRadius: RADII.pill,
  },
}));

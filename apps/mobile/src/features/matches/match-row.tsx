import { describeDatePlanStatus, describeGameStatus } from '@overlap/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { CountBadge } from '../../ui/count-badge.tsx';
import { formatRecentTime } from '../../ui/format-time.ts';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useOutboxEntries } from '../chat/chat-context.ts';
import type { MatchSummary } from '../chat/delivery/conversation.ts';
import type { OutboxEntry } from '../chat/delivery/outbox.ts';

function describeLastMessage({ lastMessage: message, partner }: MatchSummary): string {
  switch (message?.kind) {
    case undefined:
      return 'New match. Start with a game?';
    case 'text':
      return message.senderId === partner.id ? message.body : `You: ${message.body}`;
    case 'game':
      return describeGameStatus(message.game, partner.name);
    case 'date':
      return describeDatePlanStatus(message.datePlan, partner.name);
  }
}

function describeOutbox(entries: OutboxEntry[]): string | undefined {
  if (entries.some(({ state }) => state !== 'queued')) {
    return "A message wasn't sent. Tap to review.";
  }
  const lastEntry = entries.at(-1);
  return lastEntry && `Queued: ${lastEntry.body}`;
}

interface MatchRowProps {
  match: MatchSummary;
  currentTime: Date;
}

export const MatchRow = memo(function MatchRow(props: MatchRowProps): ReactElement {
  const { match, currentTime } = props;
  const { id: matchId, partner, totalScore, unreadCount } = match;
  const navigation = useRootNavigation();
  const outboxPreview = describeOutbox(useOutboxEntries(matchId));
  const preview = outboxPreview ?? describeLastMessage(match);
  const unreadLabel = unreadCount > 0 ? `, ${unreadCount} unread` : '';
  return (
    <Touchable
      label={`Chat with ${partner.name}${unreadLabel}. ${preview}`}
      onPress={() => navigation.navigate('Chat', { matchId })}
      style={styles.row}
    >
      <Avatar photo={partner.photo} size={60} />
      <Column gap={2} style={layoutStyles.fill}>
        <Row gap={4}>
          <Text variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
            {partner.name}
          </Text>
          <Text variant="small" color="textMuted">
            ·&nbsp;{totalScore}%
          </Text>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {formatRecentTime(match.lastActivityAt, currentTime)}
          </Text>
        </Row>
        <Row>
          <Text
            color={unreadCount > 0 || outboxPreview ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  time: { flexShrink: 0, marginLeft: 'auto', paddingLeft: 4 },
});

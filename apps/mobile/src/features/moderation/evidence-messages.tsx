import { useState, type ReactElement } from 'react';
import type { ApiSchemas } from '../../api/api-client.ts';
import { Button } from '../../ui/button.tsx';
import { formatDateTime } from '../../ui/format-time.ts';
import { Column } from '../../ui/layout.tsx';
import { SectionTitle, Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { selectExcerpt } from './select-excerpt.ts';

const KIND_PREFIXES = { text: '', game: 'Game: ', date: 'Date plan: ' };

interface EvidenceMessagesProps {
  messages: ApiSchemas['EvidenceMessage'][];
  targetName: string;
  partnerLabel: string;
}

export function EvidenceMessages({
  messages,
  targetName,
  partnerLabel,
}: EvidenceMessagesProps): ReactElement | null {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (messages.length === 0) {
    return null;
  }
  const visibleMessages = isExpanded ? messages : selectExcerpt(messages);
  return (
    <Column gap={8}>
      <SectionTitle title="Conversation" />
      {visibleMessages.map(({ sequence, isFromTarget, isReported, kind, text, createdAt }) => (
        <Column
          key={sequence}
          accessible
          style={[
            styles.message,
            !isFromTarget && styles.partnerMessage,
            isReported && styles.reportedMessage,
          ]}
        >
          {isReported && (
            <Text variant="captionStrong" color="primary">
              Under review
            </Text>
          )}
          <Text>{KIND_PREFIXES[kind] + text}</Text>
          <Text variant="caption" color="textMuted">
            {isFromTarget ? targetName : partnerLabel} · {formatDateTime(createdAt)}
          </Text>
        </Column>
      ))}
      {visibleMessages.length < messages.length && (
        <Button
          label={`Show all ${messages.length} messages`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: {
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '88%',
    padding: 12,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  partnerMessage: { alignSelf: 'flex-end', backgroundColor: colors.background },
  reportedMessage: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
}));

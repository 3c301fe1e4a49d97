import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useConnectionStatus } from '../../api/api-context.ts';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { useShowMenu } from '../../ui/menu.tsx';
import { Text } from '../../ui/text.tsx';
import { useChatClient } from './chat-context.ts';
import type { OutboxEntry } from './delivery/outbox.ts';
import { MessageBubble } from './message-bubble.tsx';

export const UnsentMessageRow = memo(function UnsentMessageRow({
  entry: { clientId, body, state },
}: {
  entry: OutboxEntry;
}): ReactElement {
  const chatClient = useChatClient();
  const showMenu = useShowMenu();
  const queuedText = useConnectionStatus() === 'online' ? 'Sending…' : 'Queued';
  const isQueued = state === 'queued';
  const statusText = isQueued ? queuedText : 'Not sent. Tap to retry or delete.';
  const color = isQueued ? 'textMuted' : 'primary';

  function showOptions(): void {
    const retryItem = { label: 'Retry', onPress: () => chatClient.resendMessage(clientId) };
    const deleteItem = {
      label: 'Delete message',
      isDestructive: true,
      onPress: () => chatClient.deleteUnsentMessage(clientId),
    };
    showMenu({
      title: "This message hasn't been sent",
      items: isQueued ? [deleteItem] : [retryItem, deleteItem],
    });
  }

  return (
    <Column gap={4} style={styles.row}>
      <MessageBubble
        label={`Unsent message: ${body}`}
        role="button"
        body={body}
        isOwn
        onPress={showOptions}
        onShowOptions={showOptions}
      />
      <Row gap={4} justify="flex-end">
        <Icon icon={isQueued ? Clock : CircleAlert} size={12} color={color} />
        <Text variant="caption" color={color} style={layoutStyles.shrink}>
          {statusText}
        </Text>
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: 8 } });

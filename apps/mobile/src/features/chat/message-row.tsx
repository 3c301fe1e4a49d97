import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import type { Menu } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';
import { formatDay, formatTime } from '../../ui/format-time.ts';
import { Column } from '../../ui/layout.tsx';
import { useShowMenu } from '../../ui/menu.tsx';
import { Text } from '../../ui/text.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { DatePlanCard } from '../dates/date-plan-card.tsx';
import { GameCard } from '../games/game-card.tsx';
import type { MessageLayout } from './chat-items.ts';
import { MessageBubble } from './message-bubble.tsx';

interface MessageRowProps extends MessageLayout {
  partnerId: string;
  partnerName: string;
}

function useShowMessageOptions(props: MessageRowProps): () => void {
  const { message, isOwn, partnerId: userId, partnerName: name } = props;
  const navigation = useRootNavigation();
  const showMenu = useShowMenu();
  const { device } = useServices();
  const shareText = useMutation({ mutationFn: (text: string) => device.shareText(text) });

  return () => {
    const items: Menu['items'] = [];
    if (message.kind === 'text') {
      items.push({ label: 'Copy or share', onPress: () => shareText.mutate(message.body) });
    }
    if (!isOwn) {
      const report = { userId, name, messageId: message.id };
      const onPress = (): void => navigation.navigate('Report', report);
      items.push({ label: 'Report message', isDestructive: true, onPress });
    }
    if (items.length > 0) {
      device.playHaptic('selection');
      showMenu({ items });
    }
  };
}

function MessageContent(props: MessageRowProps): ReactElement {
  const { message, isOwn, partnerId, partnerName } = props;
  const showOptions = useShowMessageOptions(props);
  if (message.kind === 'text') {
    const { body, quotedText } = message;
    const subject = quotedText ? `, about ${quotedText}` : '';
    return (
      <MessageBubble
        label={`${isOwn ? 'You' : partnerName}${subject}: ${body}`}
        body={body}
        quotedText={quotedText}
        isOwn={isOwn}
        onShowOptions={showOptions}
      />
    );
  }
  return (
    // The list recycles rows, so without the key a card would inherit another card's state.
    <Pressable key={message.id} accessible={false} onLongPress={showOptions}>
      {message.kind === 'game' ? (
        <GameCard game={message.game} partnerName={partnerName} />
      ) : (
        <DatePlanCard datePlan={message.datePlan} partner={{ id: partnerId, name: partnerName }} />
      )}
    </Pressable>
  );
}

function DaySeparator({ time }: { time: string }): ReactElement {
  return (
    <Text variant="captionStrong" color="textMuted" align="center" style={styles.day}>
      {formatDay(time, useCurrentTime())}
    </Text>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, isOwn, isFirstOfDay, isLastOfGroup, receipt } = props;
  return (
    <Column gap={4} style={isLastOfGroup ? styles.lastOfGroup : styles.row}>
      {isFirstOfDay && <DaySeparator time={message.createdAt} />}
      <MessageContent {...props} />
      {(isLastOfGroup || receipt) && (
        <Text variant="caption" color="textMuted" align={isOwn ? 'right' : undefined}>
          {formatTime(message.createdAt)}
          {receipt && ` · ${receipt}`}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 4 },
  lastOfGroup: { paddingBottom: 8 },
  day: { paddingVertical: 8 },
});

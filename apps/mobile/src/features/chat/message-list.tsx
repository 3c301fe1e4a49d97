import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../api/api-context.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { layoutStyles } from '../../ui/layout.tsx';
import { createStylesHook, RADII, SCREEN_PADDING } from '../../ui/theme.ts';
import { useChatClient } from './chat-context.ts';
import { buildChatItems, type ChatItem } from './chat-items.ts';
import type { Conversation, Message } from './delivery/conversation.ts';
import type { OutboxEntry } from './delivery/outbox.ts';
import { MessageRow } from './message-row.tsx';
import { UnsentMessageRow } from './unsent-message-row.tsx';

/** Within this distance of the newest message, the list scrolls to an incoming one. */
const AUTOSCROLL_DISTANCE = 160;
const MAINTAINED_POSITION = { autoscrollToTopThreshold: AUTOSCROLL_DISTANCE };

interface MessageListProps {
  conversation: Conversation;
  outboxEntries: OutboxEntry[];
  /** Displayed above the first message of the chat. */
  introduction: ReactElement | null;
}

function hasTextField(message: Message): boolean {
  return message.kind === 'game' && ['roulette', 'emoji_story'].includes(message.game.kind);
}

/** For 100 ms after an insertion, FlashList would ignore the scroll event of `scrollToOffset`. */
function scrollToItem(list: FlashListRef<ChatItem> | null, index: number): void {
  // Nothing precedes the first item, but an inverted list in a browser measures an offset for it.
  void list?.scrollToIndex({ index, viewOffset: -list.getFirstItemOffset() });
}

export function MessageList(props: MessageListProps): ReactElement {
  const { conversation, outboxEntries, introduction } = props;
  const { match, hasOlderMessages } = conversation;
  const { id: partnerId, name: partnerName } = match.partner;
  const styles = useStyles();
  const chatClient = useChatClient();
  const isOffline = useIsOffline();
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const items = useMemo(
    () => buildChatItems(conversation, outboxEntries),
    [conversation, outboxEntries],
  );
  const olderPage = useMutation({ mutationFn: () => chatClient.loadOlderMessages(match.id) });

  const scrollToNewest = (): void => scrollToItem(listRef.current, 0);
  const handleNewItem = useEffectEvent(() => {
    const [item] = items;
    if (!isScrolledBack || item?.type === 'unsent' || item?.layout.isOwn) {
      scrollToNewest();
    }
  });
  const newestKey = items[0]?.key;
  useEffect(() => handleNewItem(), [newestKey]);

  const renderItem = useCallback<ListRenderItem<ChatItem>>(
    ({ item, index }) => {
      if (item.type === 'unsent') {
        return <UnsentMessageRow entry={item.entry} />;
      }
      // The keyboard shortens the list from the top, which could hide the focused field.
      const scrollToRow = (): void => scrollToItem(listRef.current, index);
      return (
        <View onFocus={hasTextField(item.layout.message) ? scrollToRow : undefined}>
          <MessageRow {...item.layout} partnerId={partnerId} partnerName={partnerName} />
        </View>
      );
    },
    [partnerId, partnerName],
  );
  const olderPageButton = (
    <Button
      variant="text"
      label="Load earlier messages"
      isLoading={olderPage.isPending}
      onPress={olderPage.mutate}
    />
  );

  return (
    <View style={layoutStyles.fill}>
      <FlashList
        ref={listRef}
        // An upright list would lose its newest messages behind the keyboard when it opens.
        inverted
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListFooterComponent={hasOlderMessages ? olderPageButton : introduction}
        onEndReached={() => {
          if (hasOlderMessages && !olderPage.isPending && !isOffline) {
            olderPage.mutate();
          }
        }}
        onScroll={(event) =>
          setIsScrolledBack(event.nativeEvent.contentOffset.y > AUTOSCROLL_DISTANCE)
        }
        maintainVisibleContentPosition={MAINTAINED_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          label="Jump to latest"
          icon={ChevronDown}
          onPress={scrollToNewest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SCREEN_PADDING },
  jumpButton: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: 8,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
}));

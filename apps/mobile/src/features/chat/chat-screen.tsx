import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { layoutStyles } from '../../ui/layout.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useOutboxEntries } from './chat-context.ts';
import { ChatHeader } from './chat-header.tsx';
import { ChatSuggestions } from './chat-suggestions.tsx';
import { Composer, type ComposerHandle } from './composer.tsx';
import { isLikeComment, type Conversation } from './delivery/conversation.ts';
import { MessageList } from './message-list.tsx';
import { useConversation } from './use-conversation.ts';
import { useReadMarker } from './use-read-marker.ts';

function ActiveChat({ conversation }: { conversation: Conversation }): ReactElement {
  const { match, messages } = conversation;
  const composerRef = useRef<ComposerHandle>(null);
  const outboxEntries = useOutboxEntries(match.id);
  useReadMarker(match);

  const isNewChat = outboxEntries.length === 0 && messages.every(isLikeComment);
  const suggestions = isNewChat ? (
    <ChatSuggestions
      match={match}
      onSelectOpener={(opener) => composerRef.current?.appendText(opener)}
    />
  ) : null;
  return (
    <>
      <MessageList
        conversation={conversation}
        outboxEntries={outboxEntries}
        introduction={suggestions}
      />
      <Composer ref={composerRef} matchId={match.id} partnerId={match.partner.id} />
    </>
  );
}

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactElement {
  const insets = useSafeAreaInsets();
  const query = useConversation(route.params.matchId);
  return (
    // The open keyboard covers the bottom inset, for which `Screen` has already made room.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={layoutStyles.fill}
    >
      <Screen isScrollable={false} header={<ChatHeader match={query.data?.match} />}>
        {query.hasEnded ? (
          <EmptyState
            icon={MessageCircleOff}
            title="This match has ended"
            message="If something was wrong, you can still report it in Settings, under Former matches."
            action={{
              label: 'Back to matches',
              onPress: () => navigation.popTo('Tabs', { screen: 'Matches' }),
            }}
          />
        ) : (
          <QueryContent query={query}>
            {(conversation) => <ActiveChat conversation={conversation} />}
          </QueryContent>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

import { GAME_LABELS, suggestGame, suggestOpeners } from '@overlap/domain';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow, ListSection } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useMemberProfile, type MemberDetail } from '../discovery/use-member-profile.ts';
import type { MatchSummary } from './delivery/conversation.ts';

interface ChatSuggestionsProps {
  match: MatchSummary;
  onSelectOpener: (opener: string) => void;
}

function SuggestionList(props: ChatSuggestionsProps & { detail: MemberDetail }): ReactElement {
  const { match, onSelectOpener, detail } = props;
  const navigation = useRootNavigation();
  const pair = { viewer: detail.viewer, other: detail.profile };
  const openers = suggestOpeners({ ...pair, otherPrompts: detail.profile.prompts, seed: match.id });
  const game = suggestGame(pair);
  return (
    <>
      {openers.map((opener) => (
        <Touchable
          key={opener}
          label={opener}
          accessibilityHint="Puts this in your message"
          onPress={() => onSelectOpener(opener)}
        >
          <Card style={styles.opener}>
            <Text variant="small">{opener}</Text>
          </Card>
        </Touchable>
      ))}
      <ListSection>
        <ListRow
          icon={Dices}
          label={`Play ${GAME_LABELS[game.kind]}`}
          description={game.reason}
          onPress={() =>
            navigation.navigate('GameSheet', { matchId: match.id, gameKind: game.kind })
          }
        />
      </ListSection>
    </>
  );
}

/** Opens a new chat. Offline, the profile that the suggestions need may be absent. */
export function ChatSuggestions(props: ChatSuggestionsProps): ReactElement {
  const { partner } = props.match;
  const { data: detail } = useMemberProfile(partner.id);
  return (
    <Column gap={8}>
      <Text variant="subheading" align="center" role="heading">
        You matched with {partner.name}
      </Text>
      <Text variant="small" color="textMuted" align="center">
        {detail ? 'Say hello, or borrow one of these.' : 'Say hello.'}
      </Text>
      {detail && <SuggestionList {...props} detail={detail} />}
    </Column>
  );
}

const styles = StyleSheet.create({ opener: { paddingVertical: 12 } });

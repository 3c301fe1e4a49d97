import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, layoutStyles, Row } from '../../ui/layout.tsx';
import { useShowMenu } from '../../ui/menu.tsx';
import { Avatar } from '../../ui/photo-image.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useBlockMember } from '../matches/use-block-member.ts';
import { useUnmatch } from '../matches/use-unmatch.ts';
import type { MatchSummary } from './delivery/conversation.ts';
import { useIsPartnerTyping } from './use-typing.ts';

function PartnerButton({ match: { id, partner } }: { match: MatchSummary }): ReactElement {
  const navigation = useRootNavigation();
  const styles = useStyles();
  const isTyping = useIsPartnerTyping(id);
  return (
    <Touchable
      label={`View ${partner.name}'s profile`}
      aria-valuetext={isTyping ? 'Typing' : undefined}
      onPress={() => navigation.navigate('ProfileDetail', { userId: partner.id })}
      style={styles.partner}
    >
      <Avatar photo={partner.photo} size={40} />
      <Column style={layoutStyles.fill}>
        <Row gap={4}>
          <Text variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
            {partner.name}
          </Text>
          {partner.isVerified && <Icon icon={BadgeCheck} size={16} color="accent" />}
        </Row>
        {isTyping && (
          <Text variant="caption" color="accent">
            Typing…
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

/** `match` is undefined while the chat loads and after the match has ended. */
export function ChatHeader({ match }: { match: MatchSummary | undefined }): ReactElement {
  const navigation = useRootNavigation();
  const styles = useStyles();
  const showMenu = useShowMenu();
  const blockMember = useBlockMember();
  const unmatch = useUnmatch();

  function showOptions({ id: matchId, partner: { id: userId, name } }: MatchSummary): void {
    const onSuccess = (hasEnded: boolean): void => {
      if (hasEnded) {
        navigation.popToTop();
      }
    };
    showMenu({
      title: name,
      items: [
        {
          label: 'Report',
          onPress: () => navigation.navigate('Report', { userId, name }),
        },
        {
          label: 'Block',
          isDestructive: true,
          onPress: () => blockMember.mutate({ userId, name }, { onSuccess }),
        },
        {
          label: 'Unmatch',
          isDestructive: true,
          onPress: () => unmatch.mutate({ matchId, name }, { onSuccess }),
        },
      ],
    });
  }

  return (
    <Row gap={0} style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      {match && (
        <>
          <PartnerButton match={match} />
          <IconButton
            label="Journal"
            icon={NotebookPen}
            onPress={() => navigation.navigate('Journal', { matchId: match.id })}
          />
          <IconButton label="More options" icon={Ellipsis} onPress={() => showOptions(match)} />
        </>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    minHeight: 56,
    paddingHorizontal: 4,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  partner: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
}));

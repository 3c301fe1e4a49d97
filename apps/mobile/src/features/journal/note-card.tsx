import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { Card } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { formatDay } from '../../ui/format-time.ts';
import { layoutStyles } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { JournalNote } from './note-cache.ts';
import { getNoteLabel } from './note-label.ts';

interface NoteCardProps {
  note: JournalNote;
  currentTime: Date;
  /** Adds a link to the journal of the note's match. */
  hasMatchLink: boolean;
}

export function NoteCard({ note, currentTime, hasMatchLink }: NoteCardProps): ReactElement {
  const navigation = useRootNavigation();
  const styles = useStyles();
  const { id: noteId, matchId, title, body } = note;
  const dayText = formatDay(note.createdAt, currentTime);
  const linkLabel = `Notes about ${note.partnerName}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`${getNoteLabel(note)}, ${dayText}`}
        onPress={() => navigation.navigate('NoteEditor', { noteId, matchId })}
        style={styles.content}
      >
        <Text variant="small" color="textMuted">
          {dayText}
        </Text>
        {title ? (
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {body ? <Text numberOfLines={3}>{body}</Text> : null}
      </Touchable>
      {hasMatchLink && matchId !== null && (
        <Touchable
          label={linkLabel}
          onPress={() => navigation.push('Journal', { matchId })}
          style={styles.matchLink}
        >
          <Text variant="smallStrong" color="primary" style={layoutStyles.fill}>
            {linkLabel}
          </Text>
          <Icon icon={ChevronRight} size={18} color="primary" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: 0 },
  content: { gap: 4, padding: 16 },
  matchLink: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));

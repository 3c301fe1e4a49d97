import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PaginatedList } from '../../ui/paginated-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { DraftsNotice } from './drafts-notice.tsx';
import { NoteCard } from './note-card.tsx';
import { useNoteDrafts } from './note-drafts.ts';
import { useNotes } from './use-notes.ts';

export function JournalScreen({ navigation, route }: ScreenProps<'Journal'>): ReactElement {
  const { matchId } = route.params;
  const { random } = useServices();
  const currentTime = useCurrentTime();
  const notesQuery = useNotes(matchId);
  const drafts = useNoteDrafts(matchId);
  const partnerName = matchId && notesQuery.data?.pages[0]?.items[0]?.partnerName;

  const openMatches = (): void => navigation.popTo('Tabs', { screen: 'Matches' });
  const header = (
    <Notice
      icon={Lock}
      message={
        partnerName
          ? `Only you can see your notes about ${partnerName}.`
          : 'Only you can see your notes.'
      }
    />
  );
  const emptyState = (
    <EmptyState
      icon={NotebookPen}
      title="No notes yet"
      message={
        matchId
          ? 'Keep what you want to remember, what to ask next time, or how a date felt.'
          : 'Open a chat and tap the notebook to write about a match.'
      }
      action={matchId ? undefined : { label: 'Go to matches', onPress: openMatches }}
    />
  );
  const footer = (matchId !== undefined || drafts.length > 0) && (
    <>
      <DraftsNotice drafts={drafts} />
      {matchId !== undefined && (
        <Button
          label="New note"
          icon={Plus}
          onPress={() =>
            navigation.navigate('NoteEditor', { noteId: random.createUuid(), matchId })
          }
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <PaginatedList
        query={notesQuery}
        getItemKey={(note) => note.id}
        renderItem={(note) => (
          <NoteCard note={note} currentTime={currentTime} hasMatchLink={!matchId} />
        )}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  );
}

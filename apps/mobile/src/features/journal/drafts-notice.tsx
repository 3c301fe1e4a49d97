import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import { useShowMenu } from '../../ui/menu.tsx';
import { Notice } from '../../ui/notice.tsx';
import type { NoteDraft } from './note-drafts.ts';
import { getNoteLabel } from './note-label.ts';

export function DraftsNotice({ drafts }: { drafts: NoteDraft[] }): ReactElement | null {
  const navigation = useRootNavigation();
  const showMenu = useShowMenu();
  const items = drafts.map(({ noteId, matchId, ...text }) => ({
    label: getNoteLabel(text),
    onPress: () => navigation.navigate('NoteEditor', { noteId, matchId }),
  }));
  const [firstItem] = items;
  if (!firstItem) {
    return null;
  }
  const hasOneDraft = items.length === 1;
  return (
    <Notice
      icon={PencilLine}
      color="primary"
      message={
        hasOneDraft ? 'You have an unsaved draft.' : `You have ${items.length} unsaved drafts.`
      }
      action={{
        label: 'Continue',
        onPress: hasOneDraft ? firstItem.onPress : () => showMenu({ title: 'Drafts', items }),
      }}
    />
  );
}

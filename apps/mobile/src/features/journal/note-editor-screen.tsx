import {
  journalNoteInputSchema,
  MAX_JOURNAL_BODY_LENGTH,
  MAX_JOURNAL_TITLE_LENGTH,
} from '@overlap/domain';
import { useQueryClient } from '@tanstack/react-query';
import { Formik } from 'formik';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useRootNavigation, type ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { Button } from '../../ui/button.tsx';
import { DISCARD_CONFIRMATION } from '../../ui/discard-confirmation.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { validateForm } from '../../ui/validate-form.ts';
import { listCachedNotes } from './note-cache.ts';
import { useNoteDraft, type NoteDraft } from './note-drafts.ts';
import type { JournalRoutes } from './routes.ts';
import { useDeleteNote } from './use-delete-note.ts';
import { useSaveNote } from './use-save-note.ts';

function NoteFields({ isNew, isEditable }: { isNew: boolean; isEditable: boolean }): ReactElement {
  const bodyRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <>
      <FormTextField
        name="title"
        label="Title"
        maxCodePointCount={MAX_JOURNAL_TITLE_LENGTH}
        editable={isEditable}
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
      />
      <FormTextField
        ref={bodyRef}
        name="body"
        label="Note"
        placeholder="What do you want to remember?"
        maxCodePointCount={MAX_JOURNAL_BODY_LENGTH}
        editable={isEditable}
        multiline
        scrollEnabled={false}
        style={styles.body}
      />
    </>
  );
}

function DeleteNoteButton({ noteId }: { noteId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { mutate, isPending } = useDeleteNote(noteId);
  return (
    <Button
      variant="text"
      label="Delete note"
      icon={Trash}
      isLoading={isPending}
      onPress={() =>
        mutate(undefined, { onSuccess: (isDeleted) => isDeleted && navigation.goBack() })
      }
    />
  );
}

function NoteEditor({ noteId, matchId }: JournalRoutes['NoteEditor']): ReactElement {
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  const draft = useNoteDraft(noteId);
  const { mutate: saveNote, isPending: isSaving } = useSaveNote(noteId);
  const [savedNote] = useState(() => listCachedNotes(queryClient).find(({ id }) => id === noteId));
  const { title = '', body = '' } = savedNote ?? {};

  const hasChanges = (values: NoteDraft): boolean =>
    values.title.trim() !== title || values.body.trim() !== body;
  const updateDraft = (values: NoteDraft): void =>
    hasChanges(values) ? draft.saveDraft(values) : draft.discardDraft();
  const discardChanges = async (): Promise<void> => {
    if (await dialogs.requestConfirmation(DISCARD_CONFIRMATION)) {
      draft.discardDraft();
      navigation.goBack();
    }
  };

  return (
    <Formik<NoteDraft>
      initialValues={draft.initialValue ?? { noteId, matchId, title, body }}
      validate={(values) => validateForm(journalNoteInputSchema, values)}
      onSubmit={(values) => saveNote(values, { onSuccess: () => navigation.goBack() })}
    >
      {({ values, handleSubmit }) => (
        <Screen
          footer={
            hasChanges(values) && (
              <Button label="Save" isLoading={isSaving} onPress={handleSubmit} />
            )
          }
        >
          <FormDraftSaver saveDraft={updateDraft} />
          <Notice
            icon={Lock}
            message="Only you can see this. Your match and our moderators can't."
          />
          <NoteFields isNew={!savedNote && !draft.initialValue} isEditable={!isSaving} />
          {hasChanges(values) ? (
            <Button
              variant="text"
              label="Discard draft"
              isDisabled={isSaving}
              onPress={() => void discardChanges()}
            />
          ) : (
            savedNote && <DeleteNoteButton noteId={noteId} />
          )}
        </Screen>
      )}
    </Formik>
  );
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  // A double tap on "New note" replaces the parameters of the mounted screen.
  return <NoteEditor key={route.params.noteId} {...route.params} />;
}

const styles = StyleSheet.create({ body: { minHeight: 220 } });

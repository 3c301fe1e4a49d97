import { likeCommentTextSchema, MAX_LIKE_COMMENT_LENGTH } from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useDraft } from '../../storage/use-draft.ts';
import { FormScreen } from '../../ui/form-screen.tsx';
import { PhotoImage } from '../../ui/photo-image.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { RADII } from '../../ui/theme.ts';
import { validateForm } from '../../ui/validate-form.ts';
import { PromptSection } from './profile-sections.tsx';
import { getCommentDraftName, useSwipe } from './use-swipe.ts';

const draftSchema = z.object({ text: z.string() });
const formSchema = z.object({ text: likeCommentTextSchema });

export function LikeCommentScreen({ navigation, route }: ScreenProps<'LikeComment'>): ReactElement {
  const { profile, commentSubject } = route.params;
  const swipe = useSwipe();
  const draft = useDraft(getCommentDraftName(profile.id), draftSchema);
  const subjectId =
    commentSubject.subject === 'photo' ? commentSubject.photoId : commentSubject.promptId;
  const photo = profile.photos.find(({ id }) => id === subjectId);
  const prompt = profile.prompts.find(({ promptId }) => promptId === subjectId);

  const closeSheetAndProfile = (): void => {
    if (navigation.isFocused()) {
      navigation.pop(2);
    }
  };

  return (
    <FormScreen
      initialValues={draft.initialValue ?? { text: '' }}
      validate={(values) => validateForm(formSchema, values)}
      saveDraft={draft.saveDraft}
      submitLabel="Send like"
      isPending={swipe.isPending}
      onSubmit={({ text }) =>
        swipe.mutate({
          profile,
          kind: 'like',
          comment: { ...commentSubject, text },
          onSaved: closeSheetAndProfile,
        })
      }
    >
      {photo && <PhotoImage photo={photo} style={styles.photo} />}
      {prompt && <PromptSection prompt={prompt} />}
      <FormTextField
        name="text"
        label="Your comment"
        hint="If you match, this starts your chat."
        maxCodePointCount={MAX_LIKE_COMMENT_LENGTH}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', width: 128, height: 160, borderRadius: RADII.card },
});

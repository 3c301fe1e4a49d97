import { likeCommentTextSchema, MAX_LIKE_COMMENT_LENGTH } from '@overlap/domain';
import { Formik } from 'formik';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { useDraft } from '../../storage/use-draft.ts';
import { Button } from '../../ui/button.tsx';
import { PhotoImage } from '../../ui/photo-image.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { RADII } from '../../ui/theme.ts';
import { validateForm } from '../../ui/validate-form.ts';
import { PromptSection } from './profile-sections.tsx';
import { useSwipe } from './use-swipe.ts';

const draftSchema = z.object({ text: z.string() });
const formSchema = z.object({ text: likeCommentTextSchema });

export function LikeCommentScreen({ navigation, route }: ScreenProps<'LikeComment'>): ReactElement {
  const { profile, commentSubject } = route.params;
  const swipe = useSwipe();
  const draft = useDraft(`like-comment/${profile.id}`, draftSchema);
  const subjectId =
    commentSubject.subject === 'photo' ? commentSubject.photoId : commentSubject.promptId;
  const photo = profile.photos.find(({ id }) => id === subjectId);
  const prompt = profile.prompts.find(({ promptId }) => promptId === subjectId);

  const closeSheetAndProfile = (): void => {
    draft.discardDraft();
    if (navigation.isFocused()) {
      navigation.pop(2);
    }
  };

  return (
    <Formik
      initialValues={draft.initialValue ?? { text: '' }}
      validate={(values) => validateForm(formSchema, values)}
      onSubmit={({ text }) =>
        swipe.mutate({
          profile,
          kind: 'like',
          comment: { ...commentSubject, text },
          onSaved: closeSheetAndProfile,
        })
      }
    >
      {({ handleSubmit }) => (
        <Screen
          footer={
            <Button
              label="Send like"
              icon={Heart}
              isLoading={swipe.isPending}
              onPress={handleSubmit}
            />
          }
        >
          <FormDraftSaver saveDraft={draft.saveDraft} />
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
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', width: 128, height: 160, borderRadius: RADII.card },
});

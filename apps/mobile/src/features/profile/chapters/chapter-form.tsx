import { Formik, type FormikValues } from 'formik';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { useServices } from '../../../platform/services.ts';
import { FormDraftSaver } from '../../../storage/form-draft-saver.ts';
import { useDraft } from '../../../storage/use-draft.ts';
import { Button } from '../../../ui/button.tsx';
import { ErrorText } from '../../../ui/field.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import { ChapterScreen, type ChapterProps } from './chapter-screen.tsx';
import { useSaveChapter, type AnyChapterAnswers } from './use-save-chapter.ts';

interface ChapterFormProps<Values>
  extends ChapterProps, Pick<ComponentProps<typeof ChapterScreen>, 'children' | 'scrollViewRef'> {
  /** A stored draft takes precedence. */
  initialValues: Values;
  draftSchema: z.ZodType<Values>;
  /** Validates the form's values and converts them to the request body. */
  answersSchema: z.ZodType<AnyChapterAnswers>;
  /** Returns a question that the member must confirm before `values` are saved. */
  getConfirmation?: (values: Values) => Confirmation | undefined;
}

/** The Formik context, draft and submit button around a chapter's fields. */
export function ChapterForm<Values extends FormikValues>(
  props: ChapterFormProps<Values>,
): ReactElement {
  const { chapter, isEditing, answersSchema } = props;
  const { dialogs } = useServices();
  const draft = useDraft(`chapter/${chapter}`, props.draftSchema);
  const [restoredValues, setRestoredValues] = useState(draft.initialValue);
  const saveChapter = useSaveChapter(chapter, draft.discardDraft);

  const submitValues = async (values: Values): Promise<void> => {
    Keyboard.dismiss();
    const confirmation = props.getConfirmation?.(values);
    if (!confirmation || (await dialogs.requestConfirmation(confirmation))) {
      saveChapter.mutate(answersSchema.parse(values), { onSuccess: props.onSaved });
    }
  };
  const discardChanges = (): void => {
    draft.discardDraft();
    setRestoredValues(undefined);
  };

  return (
    <Formik
      // `resetForm` would store the saved answers as a new draft.
      key={restoredValues ? 'restored' : 'saved'}
      initialValues={restoredValues ?? props.initialValues}
      validate={(values) => validateForm(answersSchema, values)}
      onSubmit={submitValues}
    >
      {({ submitForm, submitCount, isValid, isSubmitting }) => (
        <ChapterScreen
          chapter={chapter}
          header={props.header}
          scrollViewRef={props.scrollViewRef}
          footer={
            <>
              {submitCount > 0 && !isValid && (
                <ErrorText message="Check the highlighted answers to continue." />
              )}
              <Button
                label={isEditing ? 'Save' : 'Next'}
                isLoading={isSubmitting || saveChapter.isPending}
                onPress={() => void submitForm()}
              />
            </>
          }
        >
          <FormDraftSaver saveDraft={draft.saveDraft} />
          {isEditing && restoredValues && (
            <Notice
              color="primary"
              message="Your earlier changes aren't saved yet."
              action={{ label: 'Discard', onPress: discardChanges }}
            />
          )}
          {props.children}
        </ChapterScreen>
      )}
    </Formik>
  );
}

import type { FormikValues } from 'formik';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { z } from 'zod';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { useServices } from '../../../platform/services.ts';
import { useDraft } from '../../../storage/use-draft.ts';
import { DISCARD_CONFIRMATION } from '../../../ui/discard-confirmation.ts';
import { FormScreen } from '../../../ui/form-screen.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import { ChapterIntroduction, type ChapterProps } from './chapter-screen.tsx';
import { useSaveChapter, type AnyChapterAnswers } from './use-save-chapter.ts';

interface ChapterFormProps<Values> extends ChapterProps {
  /** A stored draft takes precedence. */
  initialValues: Values;
  draftSchema: z.ZodType<Values>;
  /** Validates the form's values and converts them to the request body. */
  answersSchema: z.ZodType<AnyChapterAnswers>;
  /** Returns a question that the member must confirm before `values` are saved. */
  getConfirmation?: (values: Values) => Confirmation | undefined;
  scrollViewRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  children: ReactNode;
}

/** The form, draft and save request around a chapter's fields. */
export function ChapterForm<Values extends FormikValues>(
  props: ChapterFormProps<Values>,
): ReactElement {
  const { chapter, isEditing, answersSchema } = props;
  const { dialogs } = useServices();
  const draft = useDraft(`chapter/${chapter}`, props.draftSchema);
  const [restoredValues, setRestoredValues] = useState(draft.initialValue);
  const saveChapter = useSaveChapter(chapter, draft.discardDraft);

  const submitValues = async (values: Values): Promise<void> => {
    const confirmation = props.getConfirmation?.(values);
    if (!confirmation || (await dialogs.requestConfirmation(confirmation))) {
      saveChapter.mutate(answersSchema.parse(values), { onSuccess: props.onSaved });
    }
  };
  const discardChanges = async (): Promise<void> => {
    if (await dialogs.requestConfirmation(DISCARD_CONFIRMATION)) {
      draft.discardDraft();
      setRestoredValues(undefined);
    }
  };

  return (
    <FormScreen
      // `resetForm` would store the saved answers as a new draft.
      key={restoredValues ? 'restored' : 'saved'}
      initialValues={restoredValues ?? props.initialValues}
      validate={(values) => validateForm(answersSchema, values)}
      saveDraft={draft.saveDraft}
      onSubmit={submitValues}
      submitLabel={isEditing ? 'Save' : 'Next'}
      isPending={saveChapter.isPending}
      header={props.header}
      scrollViewRef={props.scrollViewRef}
    >
      <ChapterIntroduction chapter={chapter} />
      {isEditing && restoredValues && (
        <Notice
          color="primary"
          message="Your earlier changes aren't saved yet."
          action={{ label: 'Discard', onPress: () => void discardChanges() }}
        />
      )}
      {props.children}
    </FormScreen>
  );
}

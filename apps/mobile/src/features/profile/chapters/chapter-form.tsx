import { Formik, type FormikValues } from 'formik';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { z } from 'zod';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { useServices } from '../../../platform/services.ts';
import { FormDraftSaver } from '../../../storage/form-draft-saver.ts';
import { useDraft } from '../../../storage/use-draft.ts';
import { Button } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import { ChapterScreen, type ChapterProps } from './chapter-screen.tsx';
import { FieldAnchorsContext, type FieldAnchors } from './field-anchor.tsx';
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

/** The Formik context, draft and submit button around a chapter's fields. */
export function ChapterForm<Values extends FormikValues>(
  props: ChapterFormProps<Values>,
): ReactElement {
  const { chapter, isEditing, answersSchema } = props;
  const { dialogs } = useServices();
  const draft = useDraft(`chapter/${chapter}`, props.draftSchema);
  const [restoredValues, setRestoredValues] = useState(draft.initialValue);
  const saveChapter = useSaveChapter(chapter, draft.discardDraft);
  const defaultScrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = props.scrollViewRef ?? defaultScrollViewRef;
  const [fieldAnchors] = useState<FieldAnchors>(() => new Map());
  const isMotionReduced = useReducedMotion();

  const scrollToFirstError = (values: Values): void => {
    const errors = validateForm(answersSchema, values);
    const anchor = [...fieldAnchors].find(([name]) => name in errors)?.[1];
    anchor?.measure((_x, y) => scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  };
  const submitValues = async (values: Values): Promise<void> => {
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
      {({ values, submitForm, isSubmitting }) => (
        <ChapterScreen
          chapter={chapter}
          header={props.header}
          scrollViewRef={scrollViewRef}
          footer={
            <Button
              label={isEditing ? 'Save' : 'Next'}
              isLoading={isSubmitting || saveChapter.isPending}
              onPress={() => {
                Keyboard.dismiss();
                scrollToFirstError(values);
                void submitForm();
              }}
            />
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
          <FieldAnchorsContext value={fieldAnchors}>{props.children}</FieldAnchorsContext>
        </ChapterScreen>
      )}
    </Formik>
  );
}

import { appealInputSchema, MAX_APPEAL_LENGTH } from '@overlap/domain';
import { Formik } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { useDraft } from '../../storage/use-draft.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { validateForm } from '../../ui/validate-form.ts';
import { useSendAppeal } from './use-sanctions.ts';

const draftSchema = z.object({ text: z.string() });

interface AppealFormProps {
  banId: string;
  contentAbove: ReactNode;
  contentBelow: ReactNode;
}

/** A whole screen, so that its button stays above the keyboard. */
export function AppealForm({ banId, contentAbove, contentBelow }: AppealFormProps): ReactElement {
  const draft = useDraft('appeal', draftSchema);
  const sendAppeal = useSendAppeal(banId, draft.discardDraft);
  return (
    <Formik
      initialValues={draft.initialValue ?? { text: '' }}
      validate={(values) => validateForm(appealInputSchema, values)}
      onSubmit={(values) => sendAppeal.mutate(values)}
    >
      {({ handleSubmit }) => (
        <Screen
          header={null}
          footer={
            <Button label="Send appeal" isLoading={sendAppeal.isPending} onPress={handleSubmit} />
          }
        >
          <FormDraftSaver saveDraft={draft.saveDraft} />
          {contentAbove}
          <FormTextField
            name="text"
            label="Your appeal"
            hint="Think we got it wrong? You can appeal once, so include everything we should know."
            multiline
            maxCodePointCount={MAX_APPEAL_LENGTH}
          />
          {contentBelow}
        </Screen>
      )}
    </Formik>
  );
}

import { appealInputSchema, MAX_APPEAL_LENGTH } from '@overlap/domain';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { useDraft } from '../../storage/use-draft.ts';
import { FieldAnchor } from '../../ui/field-anchor.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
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
    <FormScreen
      initialValues={draft.initialValue ?? { text: '' }}
      validate={(values) => validateForm(appealInputSchema, values)}
      saveDraft={draft.saveDraft}
      onSubmit={sendAppeal.mutate}
      submitLabel="Send appeal"
      isPending={sendAppeal.isPending}
      header={null}
    >
      {contentAbove}
      <FieldAnchor name="text">
        <FormTextField
          name="text"
          label="Your appeal"
          hint="Think we got it wrong? You can appeal once, so include everything we should know."
          multiline
          maxCodePointCount={MAX_APPEAL_LENGTH}
        />
      </FieldAnchor>
      {contentBelow}
    </FormScreen>
  );
}

import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportInputSchema,
  URGENT_REPORT_REASONS,
} from '@overlap/domain';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { useDraft } from '../../storage/use-draft.ts';
import { Button } from '../../ui/button.tsx';
import { ErrorText } from '../../ui/field.tsx';
import { Column } from '../../ui/layout.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { validateForm } from '../../ui/validate-form.ts';
import { ReportConfirmation } from './report-confirmation.tsx';
import { REPORT_REASON_LABELS } from './report-reason-labels.ts';
import { useSendReport } from './use-send-report.ts';

const draftSchema = z.object({ reason: z.enum(REPORT_REASONS).nullable(), note: z.string() });
type ReportValues = z.infer<typeof draftSchema>;

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { userId, name, messageId } = route.params;
  const draft = useDraft(`report/${userId}`, draftSchema);
  const sendReport = useSendReport(userId, messageId);

  if (sendReport.isSuccess) {
    const isUrgent = URGENT_REPORT_REASONS.includes(sendReport.variables.reason);
    return <ReportConfirmation userId={userId} name={name} isUrgent={isUrgent} />;
  }
  return (
    <Formik<ReportValues>
      initialValues={draft.initialValue ?? { reason: null, note: '' }}
      validate={(values) => validateForm(reportInputSchema, values)}
      onSubmit={(values) =>
        sendReport.mutate(reportInputSchema.parse(values), { onSuccess: draft.discardDraft })
      }
    >
      {({ values, errors, submitCount, setFieldValue, handleSubmit }) => (
        <Screen
          footer={
            <>
              <ErrorText message={submitCount > 0 ? errors.reason : undefined} />
              <Button label="Send report" isLoading={sendReport.isPending} onPress={handleSubmit} />
            </>
          }
        >
          <FormDraftSaver saveDraft={draft.saveDraft} />
          <Column gap={4}>
            <Text variant="heading">
              {messageId ? "What's wrong with this message?" : 'What happened?'}
            </Text>
            <Text color="textMuted">
              We won't tell {name} who reported them, and your journal stays private.
            </Text>
          </Column>
          <Column gap={8} role="radiogroup">
            {REPORT_REASONS.map((reason) => (
              <OptionRow
                key={reason}
                label={REPORT_REASON_LABELS[reason]}
                isSelected={values.reason === reason}
                onPress={() => void setFieldValue('reason', reason)}
              />
            ))}
          </Column>
          <FormTextField
            name="note"
            label="Details (optional)"
            hint="A moderator will see this and any recent messages between you."
            multiline
            maxCodePointCount={MAX_REPORT_NOTE_LENGTH}
          />
        </Screen>
      )}
    </Formik>
  );
}

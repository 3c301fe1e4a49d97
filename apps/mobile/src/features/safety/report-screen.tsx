import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportInputSchema,
  URGENT_REPORT_REASONS,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { FieldAnchor } from '../../ui/field-anchor.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
import { Column } from '../../ui/layout.tsx';
import { OptionList } from '../../ui/option-list.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useFormField } from '../../ui/use-form-field.ts';
import { validateForm } from '../../ui/validate-form.ts';
import { ReportConfirmation } from './report-confirmation.tsx';
import { useReportDraft, type ReportValues } from './report-draft.ts';
import { REPORT_REASON_LABELS } from './report-reason-labels.ts';
import { useSendReport } from './use-send-report.ts';

function ReasonField(): ReactElement {
  const { value, error, setValue } = useFormField<ReportValues['reason']>('reason');
  return (
    <OptionList
      options={REPORT_REASONS.map((reason) => REPORT_REASON_LABELS[reason])}
      selectedIndex={value && REPORT_REASONS.indexOf(value)}
      error={error}
      onSelect={(index) => setValue(REPORT_REASONS[index] ?? null)}
    />
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { userId, name, messageId } = route.params;
  const draft = useReportDraft(route.params);
  const sendReport = useSendReport(route.params, draft);

  if (sendReport.isSuccess) {
    const isUrgent = URGENT_REPORT_REASONS.includes(sendReport.variables.reason);
    return <ReportConfirmation userId={userId} name={name} isUrgent={isUrgent} />;
  }
  return (
    <FormScreen<ReportValues>
      initialValues={draft.initialValue ?? { reason: null, note: '' }}
      validate={(values) => validateForm(reportInputSchema, values)}
      saveDraft={draft.saveDraft}
      onSubmit={(values) => sendReport.mutate(reportInputSchema.parse(values))}
      submitLabel="Send report"
      isPending={sendReport.isPending}
    >
      <Column gap={4}>
        <Text variant="heading">
          {messageId ? "What's wrong with this message?" : 'What happened?'}
        </Text>
        <Text color="textMuted">
          We won't tell {name} who reported them, and your journal stays private.
        </Text>
      </Column>
      <FieldAnchor name="reason">
        <ReasonField />
      </FieldAnchor>
      <FieldAnchor name="note">
        <FormTextField
          name="note"
          label="Details (optional)"
          hint="A moderator will see this and any recent messages between you."
          multiline
          maxCodePointCount={MAX_REPORT_NOTE_LENGTH}
        />
      </FieldAnchor>
    </FormScreen>
  );
}

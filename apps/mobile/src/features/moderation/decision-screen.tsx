import { adverseDecisionSchema, MAX_DECISION_REASON_LENGTH } from '@overlap/domain';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { validateForm } from '../../ui/validate-form.ts';
import { ACTION_LABELS, CASE_LABELS } from './labels.ts';
import { PRESET_REASONS } from './preset-reasons.ts';
import { useDecideCase } from './use-decide-case.ts';
import { useReasonDraft } from './use-reason-draft.ts';

export function DecisionScreen({ route }: ScreenProps<'ModerationDecision'>): ReactElement {
  const { caseKind, caseId, action, targetName } = route.params;
  const draft = useReasonDraft(caseId);
  const decideCase = useDecideCase({ caseKind, caseId });
  const subject = action === 'reject' ? CASE_LABELS[caseKind].toLowerCase() : targetName;
  return (
    <Formik
      initialValues={{ action, reason: draft.initialValue?.reason ?? '' }}
      validate={(values) => validateForm(adverseDecisionSchema, values)}
      onSubmit={(values) => decideCase.mutate(values)}
    >
      {({ values, setFieldValue, handleSubmit }) => (
        <Screen
          footer={
            <Button
              label={`${ACTION_LABELS[action]} ${subject}`}
              isDisabled={values.reason === ''}
              isLoading={decideCase.isPending}
              onPress={handleSubmit}
            />
          }
        >
          <FormDraftSaver saveDraft={draft.saveDraft} />
          {action === 'ban' && (
            <Notice
              color="primary"
              message={`This locks ${targetName} out, ends their matches and cancels their dates.`}
            />
          )}
          <Column gap={8} role="radiogroup">
            {PRESET_REASONS[caseKind].map((reason) => (
              <OptionRow
                key={reason}
                label={reason}
                isSelected={values.reason === reason}
                onPress={() => void setFieldValue('reason', reason)}
              />
            ))}
          </Column>
          <FormTextField
            name="reason"
            label="Reason"
            hint={`Pick one above or write your own. ${targetName} will see it.`}
            multiline
            maxCodePointCount={MAX_DECISION_REASON_LENGTH}
          />
        </Screen>
      )}
    </Formik>
  );
}

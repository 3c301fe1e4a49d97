import { adverseDecisionSchema, MAX_DECISION_REASON_LENGTH, type CaseKind } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { FieldAnchor } from '../../ui/field-anchor.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OptionList } from '../../ui/option-list.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { useFormField } from '../../ui/use-form-field.ts';
import { validateForm } from '../../ui/validate-form.ts';
import { ACTION_LABELS, CASE_LABELS } from './labels.ts';
import { PRESET_REASONS } from './preset-reasons.ts';
import { useDecideCase } from './use-decide-case.ts';
import { useReasonDraft } from './use-reason-draft.ts';

function PresetReasonList({ caseKind }: { caseKind: CaseKind }): ReactElement {
  const { value: reason, setValue } = useFormField<string>('reason');
  const reasons = PRESET_REASONS[caseKind];
  return (
    <OptionList
      options={reasons}
      selectedIndex={reasons.indexOf(reason)}
      onSelect={(index) => setValue(reasons[index] ?? '')}
    />
  );
}

export function DecisionScreen({ route }: ScreenProps<'ModerationDecision'>): ReactElement {
  const { caseKind, caseId, action, targetName } = route.params;
  const draft = useReasonDraft(caseId);
  const decideCase = useDecideCase({ caseKind, caseId });
  const subject = action === 'reject' ? CASE_LABELS[caseKind].toLowerCase() : targetName;
  return (
    <FormScreen
      initialValues={{ action, reason: draft.initialValue?.reason ?? '' }}
      validate={(values) => validateForm(adverseDecisionSchema, values)}
      saveDraft={draft.saveDraft}
      onSubmit={decideCase.mutate}
      submitLabel={`${ACTION_LABELS[action]} ${subject}`}
      isPending={decideCase.isPending}
    >
      {action === 'ban' && (
        <Notice
          color="primary"
          message={`This locks ${targetName} out, ends their matches and cancels their dates.`}
        />
      )}
      <PresetReasonList caseKind={caseKind} />
      <FieldAnchor name="reason">
        <FormTextField
          name="reason"
          label="Reason"
          hint={`Pick one above or write your own. ${targetName} will see it.`}
          multiline
          maxCodePointCount={MAX_DECISION_REASON_LENGTH}
        />
      </FieldAnchor>
    </FormScreen>
  );
}

import { datePlanProposalSchema, type DatePlanProposal } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { FieldAnchor } from '../../ui/field-anchor.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
import { useDatePlanDraft } from './date-plan-draft.ts';
import { IdeaFields } from './idea-fields.tsx';
import { PinField } from './pin-field.tsx';
import { validateSlotsForm } from './slot-rules.ts';
import { SlotsField } from './slots-field.tsx';
import { useProposeDate } from './use-date-plan-mutations.ts';

const EMPTY_PROPOSAL: DatePlanProposal = { title: '', place: '', pin: null, slots: [] };

export function DatePlannerScreen({ route, navigation }: ScreenProps<'DatePlanner'>): ReactElement {
  const { matchId, partnerId } = route.params;
  const { device } = useServices();
  const draft = useDatePlanDraft(matchId);
  const proposeDate = useProposeDate(matchId, draft);
  return (
    <FormScreen
      initialValues={draft.initialValue ?? EMPTY_PROPOSAL}
      validate={(values) =>
        validateSlotsForm(datePlanProposalSchema, values, device.getCurrentTime())
      }
      saveDraft={draft.saveDraft}
      onSubmit={(values) =>
        proposeDate.mutate(values, { onSuccess: (isSent) => isSent && navigation.goBack() })
      }
      submitLabel="Suggest this date"
      isPending={proposeDate.isPending}
    >
      <IdeaFields partnerId={partnerId} />
      <PinField />
      <FieldAnchor name="slots">
        <SlotsField />
      </FieldAnchor>
    </FormScreen>
  );
}

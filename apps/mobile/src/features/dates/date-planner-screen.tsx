import { datePlanProposalSchema } from '@overlap/domain';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { useDraft } from '../../storage/use-draft.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { IdeaFields } from './idea-fields.tsx';
import { PinField } from './pin-field.tsx';
import { validateSlotsForm } from './slot-rules.ts';
import { SlotsField } from './slots-field.tsx';
import { useProposeDate } from './use-date-plan-mutations.ts';

const draftSchema = z.object({
  title: z.string(),
  place: z.string(),
  pin: datePlanProposalSchema.shape.pin,
  slots: z.array(z.iso.datetime()),
});
const EMPTY_DRAFT: z.infer<typeof draftSchema> = { title: '', place: '', pin: null, slots: [] };

export function DatePlannerScreen({ route, navigation }: ScreenProps<'DatePlanner'>): ReactElement {
  const { matchId, partnerId } = route.params;
  const { device } = useServices();
  const draft = useDraft(`date-plan/${matchId}`, draftSchema);
  const proposeDate = useProposeDate(matchId, draft.discardDraft);
  return (
    <Formik
      initialValues={draft.initialValue ?? EMPTY_DRAFT}
      validate={(values) =>
        validateSlotsForm(datePlanProposalSchema, values, device.getCurrentTime())
      }
      onSubmit={(values) =>
        proposeDate.mutate(values, { onSuccess: (isSent) => isSent && navigation.goBack() })
      }
    >
      {({ handleSubmit }) => (
        <Screen
          footer={
            <Button
              label="Suggest this date"
              isLoading={proposeDate.isPending}
              onPress={handleSubmit}
            />
          }
        >
          <FormDraftSaver saveDraft={draft.saveDraft} />
          <IdeaFields partnerId={partnerId} />
          <PinField />
          <SlotsField />
        </Screen>
      )}
    </Formik>
  );
}

import { datePlanProposalSchema, type DatePlanProposal } from '@overlap/domain';
import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { FormDraftSaver } from '../../storage/form-draft-saver.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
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
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const draft = useDatePlanDraft(matchId);
  const proposeDate = useProposeDate(matchId, draft.discardDraft);
  const form = useFormik({
    initialValues: draft.initialValue ?? EMPTY_PROPOSAL,
    validate: (values) =>
      validateSlotsForm(datePlanProposalSchema, values, device.getCurrentTime()),
    onSubmit: (values) =>
      proposeDate.mutate(values, { onSuccess: (isSent) => isSent && navigation.goBack() }),
  });

  const submitProposal = async (): Promise<void> => {
    Keyboard.dismiss();
    form.handleSubmit();
    // On a small phone, the invalid field can be outside the viewport.
    const errors = await form.validateForm();
    if (errors.title) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else if (errors.place || errors.slots) {
      scrollViewRef.current?.scrollToEnd();
    }
  };

  return (
    <FormikProvider value={form}>
      <Screen
        scrollViewRef={scrollViewRef}
        footer={
          <Button
            label="Suggest this date"
            isLoading={proposeDate.isPending}
            onPress={() => void submitProposal()}
          />
        }
      >
        <FormDraftSaver saveDraft={draft.saveDraft} />
        <IdeaFields partnerId={partnerId} />
        <PinField />
        <SlotsField />
      </Screen>
    </FormikProvider>
  );
}

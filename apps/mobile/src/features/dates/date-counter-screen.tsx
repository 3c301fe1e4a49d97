import { datePlanCounterSchema, formatDateSlot } from '@overlap/domain';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { validateSlotsForm } from './slot-rules.ts';
import { SlotsField } from './slots-field.tsx';
import { useCounterDate } from './use-date-plan-mutations.ts';

const formSchema = datePlanCounterSchema.pick({ slots: true });
const INITIAL_VALUES: { slots: string[] } = { slots: [] };

export function DateCounterScreen({ route, navigation }: ScreenProps<'DateCounter'>): ReactElement {
  const { datePlan, partnerName } = route.params;
  const { device } = useServices();
  const counterDate = useCounterDate(datePlan);
  return (
    <Formik
      initialValues={INITIAL_VALUES}
      validate={(values) => validateSlotsForm(formSchema, values, device.getCurrentTime())}
      onSubmit={({ slots }) => counterDate.mutate(slots, { onSuccess: () => navigation.goBack() })}
    >
      {({ handleSubmit }) => (
        <Screen
          footer={
            <Button
              label="Suggest these times"
              isLoading={counterDate.isPending}
              onPress={handleSubmit}
            />
          }
        >
          <Card>
            <Text variant="subheading">{datePlan.title}</Text>
            <Text variant="small" color="textMuted">{`${partnerName} suggested`}</Text>
            {datePlan.slots.map((slot) => (
              <Text key={slot}>{formatDateSlot(slot)}</Text>
            ))}
          </Card>
          <SlotsField />
        </Screen>
      )}
    </Formik>
  );
}

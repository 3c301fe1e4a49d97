import { datePlanCounterSchema, formatDateSlot } from '@overlap/domain';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useServices } from '../../platform/services.ts';
import { Card } from '../../ui/card.tsx';
import { FieldAnchor } from '../../ui/field-anchor.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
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
    <FormScreen
      initialValues={INITIAL_VALUES}
      validate={(values) => validateSlotsForm(formSchema, values, device.getCurrentTime())}
      onSubmit={({ slots }) => counterDate.mutate(slots, { onSuccess: () => navigation.goBack() })}
      submitLabel="Suggest these times"
      isPending={counterDate.isPending}
    >
      <Card>
        <Text variant="subheading">{datePlan.title}</Text>
        <Text variant="small" color="textMuted">{`${partnerName} suggested`}</Text>
        {datePlan.slots.map((slot) => (
          <Text key={slot}>{formatDateSlot(slot)}</Text>
        ))}
      </Card>
      <FieldAnchor name="slots">
        <SlotsField />
      </FieldAnchor>
    </FormScreen>
  );
}

import { computeAge } from '@overlap/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { Field } from '../../../ui/field.tsx';
import { formatDate } from '../../../ui/format-time.ts';
import { PickerButton } from '../../../ui/picker-button.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';
import { formatCalendarDate, parseCalendarDate } from '../calendar-date.ts';

// Given only a maximum, Android's picker clamps every earlier date to 1970.
const MIN_PICKER_DATE = '1900-01-01';

export function BirthdateField({ currentDate }: { currentDate: string }): ReactElement {
  const { DateTimePicker } = useServices();
  const { value: birthdate, error, setValue } = useFormField<string>('birthdate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field
      label="Birthdate"
      valueText={birthdate && `Age ${computeAge(birthdate, currentDate)}`}
      error={error}
    >
      <PickerButton
        label="Birthdate"
        placeholder="Choose a date"
        valueText={birthdate ? formatDate(parseCalendarDate(birthdate)) : undefined}
        icon={Calendar}
        isInvalid={error !== undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Your birthdate"
          mode="date"
          // If the picker opened on an adult's birthdate, one tap would pass the age check.
          initialValue={parseCalendarDate(birthdate || currentDate)}
          minValue={parseCalendarDate(MIN_PICKER_DATE)}
          maxValue={parseCalendarDate(currentDate)}
          onConfirm={(time) => {
            setIsPickerOpen(false);
            setValue(formatCalendarDate(time));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

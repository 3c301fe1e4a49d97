import { formatDateSlot, getMaxSlotTime, MAX_DATE_SLOT_COUNT } from '@overlap/domain';
import { useField } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Field } from '../../ui/field.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { createStylesHook, RADII } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { getDefaultSlot, replaceSlot } from './slot-rules.ts';

/** Fixed when the picker opens, so that a later render cannot reset the native control. */
interface PickerState {
  slotIndex: number;
  initialValue: Date;
  minValue: Date;
  maxValue: Date;
}

/** Edits the Formik field `slots`. */
export function SlotsField(): ReactElement {
  const styles = useStyles();
  const { DateTimePicker, device } = useServices();
  const [{ value: slots }, { touched, error }, { setValue }] = useField<string[]>('slots');
  const [picker, setPicker] = useState<PickerState>();

  const openPicker = (slotIndex: number): void => {
    const currentTime = device.getCurrentTime();
    const slot = new Date(slots[slotIndex] ?? currentTime);
    Keyboard.dismiss();
    setPicker({
      slotIndex,
      initialValue: slot > currentTime ? slot : getDefaultSlot(slots, currentTime),
      minValue: currentTime,
      maxValue: getMaxSlotTime(currentTime),
    });
  };

  return (
    <Field
      label="When"
      hint={`Offer up to ${MAX_DATE_SLOT_COUNT} times. Your match picks one.`}
      error={touched || slots.length > 0 ? error : undefined}
    >
      {slots.map((slot, slotIndex) => (
        <Row key={slotIndex} style={styles.slotRow}>
          <Touchable
            label={`Change ${formatDateSlot(slot)}`}
            onPress={() => openPicker(slotIndex)}
            style={styles.slotButton}
          >
            <Text>{formatDateSlot(slot)}</Text>
          </Touchable>
          <IconButton
            label={`Remove ${formatDateSlot(slot)}`}
            icon={X}
            size={20}
            color="textMuted"
            onPress={() => void setValue(slots.filter((_slot, index) => index !== slotIndex))}
          />
        </Row>
      ))}
      {slots.length < MAX_DATE_SLOT_COUNT && (
        <Button
          label="Add a time"
          icon={Plus}
          variant="tonal"
          isCompact
          onPress={() => openPicker(slots.length)}
        />
      )}
      {picker && (
        <DateTimePicker
          title="Pick a time"
          mode="datetime"
          initialValue={picker.initialValue}
          minValue={picker.minValue}
          maxValue={picker.maxValue}
          onCancel={() => setPicker(undefined)}
          onConfirm={(time) => {
            setPicker(undefined);
            void setValue(replaceSlot(slots, picker.slotIndex, time));
          }}
        />
      )}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  slotRow: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  slotButton: { flex: 1, paddingLeft: 16, paddingVertical: 14 },
}));

import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import type { DateTimePickerProps } from '../calendar.ts';

function IosPicker({
  title,
  mode,
  initialValue,
  minValue,
  maxValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <Column align="center">
        <NativePicker
          display="spinner"
          mode={mode}
          value={value}
          minimumDate={minValue}
          maximumDate={maxValue}
          onValueChange={(_event, newValue) => setValue(newValue)}
        />
      </Column>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </BottomSheet>
  );
}

/** Android has no combined picker, so the time dialog follows the date dialog. */
function AndroidPicker({
  mode,
  initialValue,
  minValue,
  maxValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const reportResult = useEffectEvent((value?: Date) => (value ? onConfirm(value) : onCancel()));
  const openDialogs = useEffectEvent(() => {
    const cancellation = { onDismiss: () => reportResult(), onError: () => reportResult() };
    const openTimeDialog = (date: Date): void =>
      DateTimePickerAndroid.open({
        ...cancellation,
        mode: 'time',
        value: date,
        onValueChange: (_event, value) => reportResult(value),
      });
    DateTimePickerAndroid.open({
      ...cancellation,
      mode: 'date',
      value: initialValue,
      minimumDate: minValue,
      maximumDate: maxValue,
      startOnYearSelection: mode === 'date',
      onValueChange: (_event, date) =>
        mode === 'date' ? reportResult(date) : openTimeDialog(date),
    });
  });
  // The library's component would reopen its dialog at each render of the parent.
  useEffect(() => openDialogs(), []);
  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../src/platform/calendar.ts';
import { BottomSheet } from '../src/ui/bottom-sheet.tsx';
import { Button } from '../src/ui/button.tsx';
import { TextField } from '../src/ui/text-field.tsx';

/** Takes the value as ISO 8601 text. Without an offset, it is in local time. */
export function FakeDateTimePicker({
  title,
  mode,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState('');
  const value = new Date(text.includes(':') ? text : `${text}T12:00`);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <TextField
        label="Picker value"
        placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm'}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Use this value"
        isDisabled={Number.isNaN(value.getTime())}
        onPress={() => onConfirm(value)}
      />
    </BottomSheet>
  );
}

import {
  getPromptQuestion,
  isProfilePromptId,
  MAX_PROMPT_ANSWER_LENGTH,
  type PromptAnswer,
} from '@overlap/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Field } from '../../../ui/field.tsx';
import { PickerButton } from '../../../ui/picker-button.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';
import { PromptPicker } from './prompt-picker.tsx';

export function PromptField({ index }: { index: number }): ReactElement {
  const prompts = useFormField<PromptAnswer[]>('prompts').value;
  const { value: promptId, error, setValue } = useFormField<string>(`prompts.${index}.promptId`);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = `Prompt ${index + 1}`;
  const question = isProfilePromptId(promptId) ? getPromptQuestion(promptId) : undefined;
  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        placeholder="Choose a prompt"
        valueText={question}
        icon={ChevronDown}
        isInvalid={error !== undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {question ? (
        <FormTextField
          name={`prompts.${index}.answer`}
          label={`Answer ${index + 1}`}
          accessibilityHint={question}
          maxCodePointCount={MAX_PROMPT_ANSWER_LENGTH}
          multiline
        />
      ) : null}
      {isPickerOpen && (
        <PromptPicker
          selectedId={promptId}
          excludedIds={prompts.map((prompt) => prompt.promptId).filter((id) => id !== promptId)}
          onSelect={(id) => {
            setIsPickerOpen(false);
            setValue(id);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

import { PROFILE_PROMPT_CATEGORY_LABELS, PROFILE_PROMPTS } from '@overlap/domain';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../../ui/bottom-sheet.tsx';
import { Field } from '../../../ui/field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { OptionRow } from '../../../ui/option-row.tsx';

interface PromptPickerProps {
  selectedId: string;
  excludedIds: string[];
  onSelect: (promptId: string) => void;
  onClose: () => void;
}

export function PromptPicker(props: PromptPickerProps): ReactElement {
  const { selectedId, excludedIds, onSelect, onClose } = props;
  const prompts = PROFILE_PROMPTS.filter((prompt) => !excludedIds.includes(prompt.id));
  return (
    <BottomSheet title="Choose a prompt" onClose={onClose}>
      <Column gap={24}>
        {Object.entries(PROFILE_PROMPT_CATEGORY_LABELS).map(([category, label]) => (
          <Field key={category} label={label}>
            {prompts
              .filter((prompt) => prompt.category === category)
              .map(({ id, question }) => (
                <OptionRow
                  key={id}
                  label={question}
                  isSelected={id === selectedId}
                  onPress={() => onSelect(id)}
                />
              ))}
          </Field>
        ))}
      </Column>
    </BottomSheet>
  );
}

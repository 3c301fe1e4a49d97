import { getInterestLabel, MAX_INTEREST_COUNT } from '@overlap/domain';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/button.tsx';
import { ChipField } from '../../../ui/chip-field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { listDraftInterests, toggleInterest, type AboutDraft } from './about-draft.ts';
import { InterestPicker } from './interest-picker.tsx';

export function InterestsField(): ReactElement {
  const { values: draft, setValues } = useFormikContext<AboutDraft>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const interestIds = listDraftInterests(draft);
  const handleToggle = (id: string): void => void setValues(toggleInterest(draft, id));
  return (
    <Column gap={8}>
      <ChipField
        label="Interests"
        valueText={`${interestIds.length} / ${MAX_INTEREST_COUNT}`}
        hint="We pick these up from what you write."
        role="checkbox"
        options={interestIds}
        selectedIcon={X}
        getLabel={getInterestLabel}
        isSelected={() => true}
        onPress={handleToggle}
      />
      <Button
        label="Add interests"
        variant="outlined"
        icon={Plus}
        isCompact
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <InterestPicker
          selectedIds={interestIds}
          onToggle={handleToggle}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

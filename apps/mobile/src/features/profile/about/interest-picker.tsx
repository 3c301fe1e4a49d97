import {
  getInterestLabel,
  INTEREST_CATEGORY_LABELS,
  MAX_INTEREST_COUNT,
  searchInterests,
} from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { ChipField } from '../../../ui/chip-field.tsx';
import { ListRow, ListSection } from '../../../ui/list-row.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { SearchModal } from '../../../ui/search-modal.tsx';

// More than the largest category holds.
const MAX_RESULT_COUNT = 60;

interface InterestPickerProps {
  selectedIds: string[];
  onToggle: (interestId: string) => void;
  onClose: () => void;
}

export function InterestPicker(props: InterestPickerProps): ReactElement {
  const { selectedIds, onToggle, onClose } = props;
  const [query, setQuery] = useState('');
  const results = searchInterests(query).slice(0, MAX_RESULT_COUNT);
  return (
    <SearchModal
      label="Search interests"
      placeholder="Hiking, jazz, chess…"
      query={query}
      onQueryChange={setQuery}
      closeLabel="Done"
      onClose={onClose}
    >
      {selectedIds.length === MAX_INTEREST_COUNT && (
        <Notice message={`You have ${MAX_INTEREST_COUNT} interests. Remove one to add another.`} />
      )}
      {query.trim() ? (
        <ChipField
          label="Results"
          valueText={`${selectedIds.length} of ${MAX_INTEREST_COUNT} chosen`}
          hint={results.length === 0 ? 'Nothing matches. Try a broader word.' : undefined}
          role="checkbox"
          options={results.map((interest) => interest.id)}
          getLabel={getInterestLabel}
          isSelected={(id) => selectedIds.includes(id)}
          onPress={onToggle}
        />
      ) : (
        <ListSection title="Or browse">
          {Object.values(INTEREST_CATEGORY_LABELS).map((label) => (
            <ListRow key={label} label={label} onPress={() => setQuery(label)} />
          ))}
        </ListSection>
      )}
    </SearchModal>
  );
}

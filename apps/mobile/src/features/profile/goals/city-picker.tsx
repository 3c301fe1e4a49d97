import { CITY_DATA_CREDIT, formatCityLabel, searchCities } from '@overlap/cities';
import { useState, type ReactElement } from 'react';
import { Column } from '../../../ui/layout.tsx';
import { OptionRow } from '../../../ui/option-row.tsx';
import { SearchModal } from '../../../ui/search-modal.tsx';
import { Text } from '../../../ui/text.tsx';

interface CityPickerProps {
  selectedId: number | null;
  onSelect: (cityId: number) => void;
  onClose: () => void;
}

export function CityPicker({ selectedId, onSelect, onClose }: CityPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const cities = searchCities(query);
  return (
    <SearchModal
      label="Search cities"
      placeholder="City or town"
      query={query}
      onQueryChange={setQuery}
      closeLabel="Cancel"
      onClose={onClose}
    >
      <Column gap={8}>
        {cities.map((city) => (
          <OptionRow
            key={city.id}
            label={formatCityLabel(city)}
            isSelected={city.id === selectedId}
            onPress={() => onSelect(city.id)}
          />
        ))}
        {cities.length === 0 && (
          <Text color="textMuted">
            {query.trim()
              ? 'Nothing matches. Try the nearest larger town.'
              : 'Type a name. To narrow it down, add a region or country after a comma.'}
          </Text>
        )}
      </Column>
      <Text variant="caption" color="textMuted">
        {CITY_DATA_CREDIT}
      </Text>
    </SearchModal>
  );
}

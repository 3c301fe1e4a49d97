import {
  getLifestyleLevelLabel,
  LIFESTYLE_DIMENSION_LABELS,
  LIFESTYLE_DIMENSIONS,
  MAX_LIFESTYLE_LEVEL,
  PERSONAL_VALUE_LABELS,
  PERSONAL_VALUES,
  type AdvancedFilters,
  type LifestyleDimension,
} from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { Card } from '../../ui/card.tsx';
import { ChipField } from '../../ui/chip-field.tsx';
import { ListRow, ListSection, SwitchRow } from '../../ui/list-row.tsx';
import { SliderField } from '../../ui/slider-field.tsx';
import { Text } from '../../ui/text.tsx';
import { toggleItem } from '../../ui/toggle-item.ts';
import { useFormField } from '../../ui/use-form-field.ts';

const MAX_TRUST_FILTER = 90;

/** Moving one end of the range past the other moves both. */
function LifestyleRangeField({ dimension }: { dimension: LifestyleDimension }): ReactElement {
  const {
    value: { min, max },
    setValue,
  } = useFormField<{ min: number; max: number }>(`advanced.lifestyleRanges.${dimension}`);
  const [isExpanded, setIsExpanded] = useState(false);
  const minText = getLifestyleLevelLabel(dimension, min);
  const maxText = getLifestyleLevelLabel(dimension, max);
  const rangeText = min === max ? minText : `${minText} – ${maxText}`;
  const bounds = { minValue: 0, maxValue: MAX_LIFESTYLE_LEVEL };
  return (
    <>
      <ListRow
        label={LIFESTYLE_DIMENSION_LABELS[dimension]}
        description={max - min === MAX_LIFESTYLE_LEVEL ? 'Any' : rangeText}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <SliderField
            {...bounds}
            label="From"
            value={min}
            valueText={minText}
            onValueChange={(level) => setValue({ min: level, max: Math.max(level, max) })}
          />
          <SliderField
            {...bounds}
            label="To"
            value={max}
            valueText={maxText}
            onValueChange={(level) => setValue({ min: Math.min(level, min), max: level })}
          />
        </>
      )}
    </>
  );
}

export function AdvancedFilterFields(): ReactElement {
  const { value: filters, setValue } = useFormField<AdvancedFilters>('advanced');
  return (
    <>
      <Text variant="heading">Advanced filters</Text>
      <Card>
        <SwitchRow
          label="Verified only"
          value={filters.isVerifiedOnly}
          onValueChange={(isVerifiedOnly) => setValue({ ...filters, isVerifiedOnly })}
        />
        <SliderField
          label="Minimum trust"
          value={filters.minTrustScore}
          valueText={filters.minTrustScore === 0 ? 'Any' : String(filters.minTrustScore)}
          minValue={0}
          maxValue={MAX_TRUST_FILTER}
          step={5}
          onValueChange={(minTrustScore) => setValue({ ...filters, minTrustScore })}
        />
      </Card>
      <ChipField
        label="Values"
        hint="Shows people with at least one of these in their top three."
        role="checkbox"
        options={PERSONAL_VALUES}
        getLabel={(value) => PERSONAL_VALUE_LABELS[value]}
        isSelected={(value) => filters.values.includes(value)}
        onPress={(value) => setValue({ ...filters, values: toggleItem(filters.values, value) })}
      />
      <ListSection title="Lifestyle">
        {LIFESTYLE_DIMENSIONS.map((dimension) => (
          <LifestyleRangeField key={dimension} dimension={dimension} />
        ))}
      </ListSection>
    </>
  );
}

import {
  MAX_AGE_PREFERENCE,
  MAX_DISTANCE_PREFERENCE_KM,
  MIN_AGE,
  MIN_DISTANCE_PREFERENCE_KM,
  type GoalsChapter,
} from '@overlap/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/card.tsx';
import { SliderField } from '../../../ui/slider-field.tsx';

type Ranges = Pick<GoalsChapter, 'minAge' | 'maxAge' | 'maxDistanceKm'>;

/** The sliders of the Formik fields `minAge`, `maxAge` and `maxDistanceKm`. */
export function RangeFields(): ReactElement {
  const { values, setValues } = useFormikContext<Ranges>();
  const { minAge, maxAge, maxDistanceKm } = values;
  const changeRanges = (change: Partial<Ranges>): void => void setValues({ ...values, ...change });
  return (
    <Card>
      <SliderField
        label="Youngest age"
        value={minAge}
        valueText={String(minAge)}
        minValue={MIN_AGE}
        maxValue={MAX_AGE_PREFERENCE}
        onValueChange={(age) => changeRanges({ minAge: age, maxAge: Math.max(age, maxAge) })}
      />
      <SliderField
        label="Oldest age"
        value={maxAge}
        valueText={maxAge === MAX_AGE_PREFERENCE ? `${maxAge} and over` : String(maxAge)}
        minValue={MIN_AGE}
        maxValue={MAX_AGE_PREFERENCE}
        onValueChange={(age) => changeRanges({ minAge: Math.min(age, minAge), maxAge: age })}
      />
      <SliderField
        label="Distance"
        value={maxDistanceKm}
        valueText={`Up to ${maxDistanceKm} km`}
        minValue={MIN_DISTANCE_PREFERENCE_KM}
        maxValue={MAX_DISTANCE_PREFERENCE_KM}
        step={5}
        onValueChange={(distanceKm) => changeRanges({ maxDistanceKm: distanceKm })}
      />
    </Card>
  );
}

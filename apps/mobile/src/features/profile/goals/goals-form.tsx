import {
  computeAge,
  GENDERS,
  GOALS,
  goalsChapterSchema,
  MAX_AGE_PREFERENCE,
  MIN_AGE,
  type Gender,
} from '@overlap/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChipField } from '../../../ui/chip-field.tsx';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { toggleItem } from '../../../ui/toggle-item.ts';
import { useFormField } from '../../../ui/use-form-field.ts';
import { useCurrentDate } from '../calendar-date.ts';
import { ChapterForm } from '../chapters/chapter-form.tsx';
import type { ChapterProps } from '../chapters/chapter-screen.tsx';
import { CityField } from './city-field.tsx';
import { GoalsField } from './goals-field.tsx';
import { RangeFields } from './range-fields.tsx';

const DEFAULT_AGE_DIFFERENCE = 8;
const DEFAULT_DISTANCE_KM = 50;
const SEEKING_LABELS: Record<Gender, string> = {
  woman: 'Women',
  man: 'Men',
  non_binary: 'Non-binary people',
};

const goalsDraftSchema = z.object({
  ...goalsChapterSchema.shape,
  goals: z.array(z.enum(GOALS)),
  seeking: z.array(z.enum(GENDERS)),
  cityId: z.int().nullable(),
});

function createDefaultGoals(age: number): z.infer<typeof goalsDraftSchema> {
  const maxAge = Math.min(age + DEFAULT_AGE_DIFFERENCE, MAX_AGE_PREFERENCE);
  return {
    goals: [],
    isSocialProtectionDiscoverable: false,
    seeking: [],
    minAge: Math.max(maxAge - 2 * DEFAULT_AGE_DIFFERENCE, MIN_AGE),
    maxAge,
    maxDistanceKm: DEFAULT_DISTANCE_KM,
    cityId: null,
  };
}

function SeekingField(): ReactElement {
  const { value: seeking, error, setValue } = useFormField<Gender[]>('seeking');
  return (
    <ChipField
      label="Who would you like to meet?"
      error={error}
      role="checkbox"
      options={GENDERS}
      getLabel={(gender) => SEEKING_LABELS[gender]}
      isSelected={(gender) => seeking.includes(gender)}
      onPress={(gender) => setValue(toggleItem(seeking, gender))}
    />
  );
}

export function GoalsForm(props: ChapterProps): ReactElement {
  const { basics, goals } = props.profile;
  const currentDate = useCurrentDate();
  const age = basics ? computeAge(basics.birthdate, currentDate) : MIN_AGE;
  return (
    <ChapterForm
      {...props}
      initialValues={goals ?? createDefaultGoals(age)}
      draftSchema={goalsDraftSchema}
      answersSchema={goalsChapterSchema}
    >
      <FieldAnchor name="goals">
        <GoalsField />
      </FieldAnchor>
      <FieldAnchor name="seeking">
        <SeekingField />
      </FieldAnchor>
      <RangeFields />
      <FieldAnchor name="cityId">
        <CityField />
      </FieldAnchor>
    </ChapterForm>
  );
}

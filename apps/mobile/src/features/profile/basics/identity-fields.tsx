import { GENDER_LABELS, GENDERS, type Gender } from '@overlap/domain';
import type { ReactElement } from 'react';
import { ChipField } from '../../../ui/chip-field.tsx';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { SwitchRow } from '../../../ui/list-row.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';

const UNSTATED_ORIENTATION = '';
const ORIENTATIONS = [
  'Straight',
  'Gay',
  'Lesbian',
  'Bisexual',
  'Pansexual',
  'Queer',
  'Asexual',
  'Demisexual',
  'Questioning',
  UNSTATED_ORIENTATION,
];

export function GenderFields(): ReactElement {
  const { value: gender, error, setValue } = useFormField<Gender | null>('gender');
  return (
    <>
      <FieldAnchor name="gender">
        <ChipField
          label="Gender"
          error={error}
          role="radio"
          options={GENDERS}
          getLabel={(option) => GENDER_LABELS[option]}
          isSelected={(option) => option === gender}
          onPress={setValue}
        />
      </FieldAnchor>
      <FieldAnchor name="genderDescription">
        <FormTextField
          name="genderDescription"
          label="Gender in your own words"
          placeholder="Optional"
          hint="This appears on your profile."
          returnKeyType="done"
        />
      </FieldAnchor>
    </>
  );
}

export function OrientationFields(): ReactElement {
  const orientation = useFormField<string>('orientation');
  const isVisible = useFormField<boolean>('isOrientationVisible');
  return (
    <>
      <ChipField
        label="Orientation"
        hint="It's private unless you show it, and it never decides who you see."
        role="radio"
        options={ORIENTATIONS}
        getLabel={(option) => (option === UNSTATED_ORIENTATION ? 'Prefer not to say' : option)}
        isSelected={(option) => option === orientation.value}
        onPress={orientation.setValue}
      />
      {orientation.value !== UNSTATED_ORIENTATION && (
        <SwitchRow
          label="Show my orientation on my profile"
          value={isVisible.value}
          onValueChange={isVisible.setValue}
        />
      )}
    </>
  );
}

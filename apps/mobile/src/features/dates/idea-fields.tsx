import { MAX_DATE_TITLE_LENGTH, suggestDateIdeas } from '@overlap/domain';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { ChipField } from '../../ui/chip-field.tsx';
import { FieldAnchor } from '../../ui/field-anchor.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { useFormField } from '../../ui/use-form-field.ts';
import { useMemberProfile } from '../discovery/use-member-profile.ts';

/** Edits the Formik fields `title` and `place`. The ideas are optional, so they load silently. */
export function IdeaFields({ partnerId }: { partnerId: string }): ReactElement {
  const { data: partnerDetail } = useMemberProfile(partnerId);
  const { value: title, setValue: setTitle } = useFormField<string>('title');
  const placeInputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const ideas = partnerDetail
    ? suggestDateIdeas({ viewer: partnerDetail.viewer, other: partnerDetail.profile })
    : [];
  const selectedIdea = ideas.find((idea) => idea.title === title);
  // An idea replaces the title, so none is offered beside a title that the member typed.
  const hasTypedTitle = title !== '' && !selectedIdea;

  return (
    <>
      <FieldAnchor name="title">
        <FormTextField
          name="title"
          label="What"
          placeholder="Your idea"
          maxCodePointCount={MAX_DATE_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => placeInputRef.current?.focus()}
        />
      </FieldAnchor>
      {ideas.length > 0 && !hasTypedTitle && (
        <ChipField
          label="Ideas for you two"
          role="radio"
          options={ideas.map((idea) => idea.title)}
          getLabel={(option) => option}
          isSelected={(option) => option === title}
          onPress={(option) => setTitle(option)}
        />
      )}
      <FieldAnchor name="place">
        <FormTextField
          ref={placeInputRef}
          name="place"
          label="Where"
          placeholder="Name or address"
          hint={
            selectedIdea
              ? `${selectedIdea.place} would suit. Which one?`
              : 'Somewhere public is safest for a first date.'
          }
          returnKeyType="done"
        />
      </FieldAnchor>
    </>
  );
}

import { basicsChapterSchema, computeAge, findBirthdateViolation, GENDERS } from '@overlap/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Confirmation } from '../../../platform/dialogs.ts';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { formatDate } from '../../../ui/format-time.ts';
import { FormTextField } from '../../../ui/text-field.tsx';
import { parseCalendarDate, useCurrentDate } from '../calendar-date.ts';
import { ChapterForm } from '../chapters/chapter-form.tsx';
import type { ChapterProps } from '../chapters/chapter-screen.tsx';
import { CHAPTER_ERROR_MESSAGES } from '../error-messages.ts';
import { BirthdateField } from './birthdate-field.tsx';
import { GenderFields, OrientationFields } from './identity-fields.tsx';

const basicsDraftSchema = z.object({
  name: z.string(),
  birthdate: z.string(),
  gender: z.enum(GENDERS).nullable(),
  genderDescription: z.string(),
  orientation: z.string(),
  isOrientationVisible: z.boolean(),
});

const EMPTY_BASICS: z.infer<typeof basicsDraftSchema> = {
  name: '',
  birthdate: '',
  gender: null,
  genderDescription: '',
  orientation: '',
  isOrientationVisible: false,
};

function createBasicsSchema(currentDate: string): typeof basicsChapterSchema {
  return basicsChapterSchema.extend({
    birthdate: basicsChapterSchema.shape.birthdate.superRefine((birthdate, context) => {
      const violation = findBirthdateViolation(birthdate, currentDate);
      if (violation) {
        context.addIssue({ code: 'custom', message: CHAPTER_ERROR_MESSAGES[violation] });
      }
    }),
  });
}

function buildAgeConfirmation(birthdate: string, currentDate: string): Confirmation {
  const age = computeAge(birthdate, currentDate);
  return {
    title: `Are you ${age}?`,
    message: `You chose ${formatDate(parseCalendarDate(birthdate))} as your birthdate.`,
    confirmLabel: `Yes, I'm ${age}`,
    cancelLabel: 'Change it',
  };
}

export function BasicsForm(props: ChapterProps): ReactElement {
  const { basics } = props.profile;
  const currentDate = useCurrentDate();
  return (
    <ChapterForm
      {...props}
      initialValues={basics ?? EMPTY_BASICS}
      draftSchema={basicsDraftSchema}
      answersSchema={createBasicsSchema(currentDate)}
      getConfirmation={({ birthdate }) =>
        birthdate === basics?.birthdate ? undefined : buildAgeConfirmation(birthdate, currentDate)
      }
    >
      <FieldAnchor name="name">
        <FormTextField
          name="name"
          label="First name"
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FieldAnchor>
      <FieldAnchor name="birthdate">
        <BirthdateField currentDate={currentDate} />
      </FieldAnchor>
      <GenderFields />
      <OrientationFields />
    </ChapterForm>
  );
}

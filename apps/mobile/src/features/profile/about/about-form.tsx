import { aboutChapterSchema, MAX_BIO_LENGTH, PROMPT_ANSWER_COUNT } from '@overlap/domain';
import type { ReactElement } from 'react';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { Column } from '../../../ui/layout.tsx';
import { FormTextField } from '../../../ui/text-field.tsx';
import { ChapterForm } from '../chapters/chapter-form.tsx';
import type { ChapterProps } from '../chapters/chapter-screen.tsx';
import { aboutDraftSchema, createAboutDraft, listDraftInterests } from './about-draft.ts';
import { InterestsField } from './interests-field.tsx';
import { PromptField } from './prompt-field.tsx';

const aboutAnswersSchema = aboutDraftSchema
  .transform((draft) => ({
    bio: draft.bio,
    prompts: draft.prompts,
    interests: listDraftInterests(draft),
  }))
  .pipe(aboutChapterSchema);

export function AboutForm(props: ChapterProps): ReactElement {
  const about = props.profile.about ?? { bio: '', prompts: [], interests: [] };
  return (
    <ChapterForm
      {...props}
      initialValues={createAboutDraft(about)}
      draftSchema={aboutDraftSchema}
      answersSchema={aboutAnswersSchema}
    >
      <FieldAnchor name="bio">
        <FormTextField
          name="bio"
          label="Bio"
          placeholder="What fills your days, and what do you do for fun?"
          maxCodePointCount={MAX_BIO_LENGTH}
          multiline
        />
      </FieldAnchor>
      <FieldAnchor name="prompts">
        <Column gap={24}>
          {Array.from({ length: PROMPT_ANSWER_COUNT }, (_, index) => (
            <PromptField key={index} index={index} />
          ))}
        </Column>
      </FieldAnchor>
      {/* Above a text field, new chips would push that field under the keyboard. */}
      <InterestsField />
    </ChapterForm>
  );
}

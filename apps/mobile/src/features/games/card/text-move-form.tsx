import type { GameMove, GameView } from '@overlap/domain';
import { Formik } from 'formik';
import type { ComponentType, ReactElement } from 'react';
import { z } from 'zod';
import { FormDraftSaver } from '../../../storage/form-draft-saver.ts';
import { Button } from '../../../ui/button.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import { useMoveDraft } from './use-move-draft.ts';
import { usePlayMove } from './use-play-move.ts';

interface MoveValues {
  text: string;
}

interface TextMoveFormProps {
  game: GameView;
  InputField: ComponentType<{ name: string }>;
  textSchema: z.ZodString;
  submitLabel: string;
  buildMove: (text: string) => GameMove;
}

export function TextMoveForm(props: TextMoveFormProps): ReactElement {
  const { game, InputField, textSchema, submitLabel, buildMove } = props;
  const draft = useMoveDraft(game);
  const { mutate: playMove, isPending } = usePlayMove(game);
  const updateDraft = ({ text }: MoveValues): void =>
    text ? draft.saveDraft(text) : draft.discardDraft();

  return (
    <Formik<MoveValues>
      initialValues={{ text: draft.initialValue ?? '' }}
      validate={(values) => validateForm(z.object({ text: textSchema }), values)}
      onSubmit={({ text }) => playMove(buildMove(text))}
    >
      {({ handleSubmit }) => (
        <>
          <FormDraftSaver saveDraft={updateDraft} />
          <InputField name="text" />
          <Button isCompact label={submitLabel} isLoading={isPending} onPress={handleSubmit} />
        </>
      )}
    </Formik>
  );
}

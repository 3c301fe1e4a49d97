import {
  drawGamePrompt,
  gameSetupSchema,
  type GameKind,
  type PromptUseCounts,
} from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { Button } from '../../../ui/button.tsx';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { FormScreen } from '../../../ui/form-screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { validateForm } from '../../../ui/validate-form.ts';
import { EmojiField } from '../emoji-field.tsx';
import { ChoiceFields, RouletteFields } from './prompt-fields.tsx';
import {
  EMPTY_SETUP_VALUES,
  hasTypedText,
  useSetupDraft,
  type SetupValues,
} from './setup-draft.ts';
import { TwoTruthsFields } from './two-truths-fields.tsx';
import { useStartGame } from './use-start-game.ts';

const CHOICE_INSTRUCTIONS = 'Your pick stays hidden until they pick too.';
const INSTRUCTIONS: Record<GameKind, string> = {
  two_truths: 'Write two true things and one lie, in any order.',
  this_or_that: CHOICE_INSTRUCTIONS,
  would_you_rather: CHOICE_INSTRUCTIONS,
  roulette: 'Your answer stays hidden until they answer too.',
  emoji_story: 'Start a story in emoji. You each get two turns.',
};

interface SetupFieldsProps {
  kind: GameKind;
  promptUseCounts: PromptUseCounts;
}

function SetupFields({ kind, promptUseCounts }: SetupFieldsProps): ReactElement {
  switch (kind) {
    case 'two_truths':
      return <TwoTruthsFields />;
    case 'this_or_that':
    case 'would_you_rather':
      return <ChoiceFields kind={kind} promptUseCounts={promptUseCounts} />;
    case 'roulette':
      return <RouletteFields kind={kind} promptUseCounts={promptUseCounts} />;
    case 'emoji_story':
      return (
        <FieldAnchor name="emoji">
          <EmojiField name="emoji" />
        </FieldAnchor>
      );
  }
}

interface GameSetupFormProps extends SetupFieldsProps {
  matchId: string;
  onChangeGame: () => void;
  onStarted: () => void;
}

export function GameSetupForm(props: GameSetupFormProps): ReactElement {
  const { matchId, kind, promptUseCounts, onChangeGame, onStarted } = props;
  const { random } = useServices();
  const draft = useSetupDraft(matchId, kind);
  const { mutate: startGame, isPending } = useStartGame(matchId, draft);
  const [promptId] = useState(() =>
    kind === 'two_truths' || kind === 'emoji_story'
      ? ''
      : drawGamePrompt(kind, promptUseCounts, random.getRandomInteger).id,
  );

  const updateDraft = (values: SetupValues): void =>
    hasTypedText(values) ? draft.saveDraft(values) : draft.discardDraft();
  const submitSetup = (values: SetupValues): void =>
    startGame(gameSetupSchema.parse({ ...values, kind }), {
      onSuccess: (game) => game && onStarted(),
    });
  return (
    <FormScreen
      initialValues={draft.initialValue ?? { ...EMPTY_SETUP_VALUES, promptId }}
      validate={(values) => validateForm(gameSetupSchema, { ...values, kind })}
      saveDraft={updateDraft}
      onSubmit={submitSetup}
      submitLabel="Send game"
      isPending={isPending}
    >
      <Text color="textMuted">{INSTRUCTIONS[kind]}</Text>
      <SetupFields kind={kind} promptUseCounts={promptUseCounts} />
      <Button
        variant="text"
        label="Choose a different game"
        isDisabled={isPending}
        onPress={onChangeGame}
      />
    </FormScreen>
  );
}

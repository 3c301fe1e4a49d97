import {
  drawGamePrompt,
  getGamePrompt,
  type BankGameKind,
  type ChoiceGameKind,
  type PromptUseCounts,
} from '@overlap/domain';
import { useFormikContext } from 'formik';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { Button } from '../../../ui/button.tsx';
import { FieldAnchor } from '../../../ui/field-anchor.tsx';
import { OptionList } from '../../../ui/option-list.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormField } from '../../../ui/use-form-field.ts';
import { RouletteAnswerField } from '../roulette-answer-field.tsx';
import type { SetupValues } from './setup-draft.ts';

const CHOICE_QUESTIONS: Record<ChoiceGameKind, string> = {
  this_or_that: 'Which is more you?',
  would_you_rather: 'Would you rather…',
};

interface PromptFieldsProps<Kind extends BankGameKind> {
  kind: Kind;
  promptUseCounts: PromptUseCounts;
}

function DrawPromptButton({
  kind,
  promptUseCounts,
}: PromptFieldsProps<BankGameKind>): ReactElement {
  const { random, device } = useServices();
  const { values, setValues } = useFormikContext<SetupValues>();
  const drawOtherPrompt = (): void => {
    const countsExcludingCurrent = { ...promptUseCounts, [values.promptId]: Infinity };
    const { id: promptId } = drawGamePrompt(kind, countsExcludingCurrent, random.getRandomInteger);
    device.playHaptic('selection');
    void setValues({ ...values, promptId, optionIndex: null });
  };
  return (
    <Button
      variant="tonal"
      isCompact
      label="Draw another"
      icon={Shuffle}
      onPress={drawOtherPrompt}
    />
  );
}

export function ChoiceFields(props: PromptFieldsProps<ChoiceGameKind>): ReactElement {
  const { value: promptId } = useFormField<string>('promptId');
  const optionIndex = useFormField<number | null>('optionIndex');
  return (
    <>
      <Text variant="heading">{CHOICE_QUESTIONS[props.kind]}</Text>
      <FieldAnchor name="optionIndex">
        <OptionList
          options={getGamePrompt(props.kind, promptId).options}
          selectedIndex={optionIndex.value}
          error={optionIndex.error}
          onSelect={optionIndex.setValue}
        />
      </FieldAnchor>
      <DrawPromptButton {...props} />
    </>
  );
}

export function RouletteFields(props: PromptFieldsProps<'roulette'>): ReactElement {
  const { value: promptId } = useFormField<string>('promptId');
  return (
    <>
      <Text variant="heading" aria-live="polite">
        {getGamePrompt(props.kind, promptId).question}
      </Text>
      <DrawPromptButton {...props} />
      <FieldAnchor name="answer">
        <RouletteAnswerField name="answer" />
      </FieldAnchor>
    </>
  );
}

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
import { ErrorText } from '../../../ui/field.tsx';
import { Text } from '../../../ui/text.tsx';
import { OptionList } from '../option-list.tsx';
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
  const { values, errors, submitCount, setFieldValue } = useFormikContext<SetupValues>();
  return (
    <>
      <Text variant="heading">{CHOICE_QUESTIONS[props.kind]}</Text>
      <OptionList
        options={getGamePrompt(props.kind, values.promptId).options}
        selectedIndex={values.optionIndex}
        onSelect={(index) => void setFieldValue('optionIndex', index)}
      />
      <ErrorText message={submitCount > 0 ? errors.optionIndex : undefined} />
      <DrawPromptButton {...props} />
    </>
  );
}

export function RouletteFields(props: PromptFieldsProps<'roulette'>): ReactElement {
  const { values } = useFormikContext<SetupValues>();
  return (
    <>
      <Text variant="heading" aria-live="polite">
        {getGamePrompt(props.kind, values.promptId).question}
      </Text>
      <DrawPromptButton {...props} />
      <RouletteAnswerField name="answer" />
    </>
  );
}

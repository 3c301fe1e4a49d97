import { MAX_ROULETTE_ANSWER_LENGTH } from '@overlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../ui/text-field.tsx';

export function RouletteAnswerField({ name }: { name: string }): ReactElement {
  return (
    <FormTextField
      name={name}
      label="Your answer"
      maxCodePointCount={MAX_ROULETTE_ANSWER_LENGTH}
      multiline
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 160 } });
